import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import { startListener } from '../database/listener.ts';
import type { Change } from './trigger.ts';

const CHANNEL = 'ranzen_changes';
// Keeps a payload below PostgreSQL's limit of 7,999 bytes.
const EVENTS_PER_NOTIFICATION = 40;
// Collects the events of concurrent writes into one NOTIFY.
const NOTIFY_DELAY_MS = 5;
// Clients fetch a larger write with one pull instead of one socket message per row.
const MAX_BROADCAST_ROWS_PER_SCOPE = 100;

const busEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('rowChanged'), scopeId: z.string(), collection: z.string(), id: z.string() }),
  z.object({ type: z.literal('scopeInvalidated'), scopeId: z.string() }),
]);
const notificationSchema = z.object({ processId: z.string(), events: z.array(busEventSchema) });

type BusEvent = z.infer<typeof busEventSchema>;

export interface RowReference {
  scopeId: string;
  collection: string;
  id: string;
}

interface BusEventMap {
  localChange: [Change];
  remoteChange: [RowReference];
  scopeInvalidated: [scopeId: string];
  reconnect: [];
}

/** Carries committed changes to the sockets of this process directly, and to other processes through NOTIFY. */
export interface ChangeBus {
  events: EventEmitter<BusEventMap>;
  publishChanges(changes: Change[]): void;
  /** Makes every socket of `scopeId` recheck its session and membership, and report the current revisions. */
  invalidateScope(scopeId: string): void;
  stop(): Promise<void>;
}

function groupByScope(changes: Change[]): Map<string, Change[]> {
  const changesByScope = new Map<string, Change[]>(changes.map(({ row }) => [row.scopeId, []]));
  for (const change of changes) {
    changesByScope.get(change.row.scopeId)?.push(change);
  }
  return changesByScope;
}

export async function startChangeBus(db: Database, connectionString: string, logger: Logger): Promise<ChangeBus> {
  const processId = randomUUID();
  const events = new EventEmitter<BusEventMap>();
  const unsentEvents: BusEvent[] = [];
  let notifyTimer: NodeJS.Timeout | undefined;

  async function flushNotifications(): Promise<void> {
    clearTimeout(notifyTimer);
    while (unsentEvents.length > 0) {
      const payload = JSON.stringify({ processId, events: unsentEvents.splice(0, EVENTS_PER_NOTIFICATION) });
      // The write has committed, and the next heartbeat makes up for a lost notification.
      await db.$client
        .query('select pg_notify($1, $2)', [CHANNEL, payload])
        .catch((error: unknown) => logger.warn({ error }, 'NOTIFY failed'));
    }
    notifyTimer = undefined;
  }

  function notifyOtherProcesses(event: BusEvent): void {
    unsentEvents.push(event);
    notifyTimer ??= setTimeout(() => void flushNotifications(), NOTIFY_DELAY_MS);
  }

  function handlePayload(payload: string): void {
    const notification = notificationSchema.parse(JSON.parse(payload));
    if (notification.processId === processId) {
      return;
    }
    for (const event of notification.events) {
      if (event.type === 'rowChanged') {
        events.emit('remoteChange', event);
      } else {
        events.emit('scopeInvalidated', event.scopeId);
      }
    }
  }

  function invalidateScope(scopeId: string): void {
    events.emit('scopeInvalidated', scopeId);
    notifyOtherProcesses({ type: 'scopeInvalidated', scopeId });
  }

  function publishChanges(changes: Change[]): void {
    for (const [scopeId, scopeChanges] of groupByScope(changes)) {
      if (scopeChanges.length > MAX_BROADCAST_ROWS_PER_SCOPE) {
        invalidateScope(scopeId);
        continue;
      }
      for (const change of scopeChanges) {
        events.emit('localChange', change);
        notifyOtherProcesses({ type: 'rowChanged', scopeId, collection: change.collection.name, id: change.row.id });
      }
    }
  }

  const stopListener = await startListener({
    connectionString,
    channel: CHANNEL,
    logger,
    onPayload: handlePayload,
    onReconnect: () => events.emit('reconnect'),
  });
  return {
    events,
    publishChanges,
    invalidateScope,
    async stop() {
      await flushNotifications();
      await stopListener();
    },
  };
}
