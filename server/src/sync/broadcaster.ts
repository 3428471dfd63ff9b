import { splitIntoBatches } from '../batches/batches.ts';
import { classCollection, membershipCollection } from '../classes/collections.ts';
import type { Dependencies } from '../dependencies.ts';
import { findVisibleRecord } from './access.ts';
import type { RowReference } from './changeBus.ts';
import { findRow, type Collection } from './collection.ts';
import { createRecordEncoder } from './recordEncoder.ts';
import { CloseCode, refreshSubscribers, sendMessage, type Subscriber } from './subscriber.ts';
import { isChangeOf, type Change } from './trigger.ts';

const REFRESH_BATCH_SIZE = 250;
// Five devices in each of a user's 30 classes.
const MAX_SOCKETS_PER_USER = 150;

export interface Broadcaster {
  subscribers: ReadonlySet<Subscriber>;
  addSubscriber(subscriber: Subscriber): void;
  removeSubscriber(subscriber: Subscriber): void;
}

function changesAccess(change: Change, { classId, scopeIds }: Subscriber): boolean {
  if (isChangeOf(change, membershipCollection)) {
    return change.row.classId === classId;
  }
  return isChangeOf(change, classCollection) && !scopeIds.includes(change.row.schoolId);
}

function isSchoolCollection({ scopeTypes }: Collection): boolean {
  return scopeTypes.every((scopeType) => scopeType === 'school');
}

/** Delivers the change bus's events to the sockets of this process. */
export function createBroadcaster(dependencies: Dependencies): Broadcaster {
  const { changeBus, db, logger, registry } = dependencies;
  const subscribers = new Set<Subscriber>();
  const subscribersByScope = new Map<string, Set<Subscriber>>();

  function logFailure(error: unknown): void {
    logger.warn({ error }, 'Broadcast failed; the next heartbeat reports the missed revision');
  }

  async function refreshInBatches(targets: Iterable<Subscriber>): Promise<void> {
    for (const batch of splitIntoBatches([...targets], REFRESH_BATCH_SIZE)) {
      await refreshSubscribers(dependencies, batch);
    }
  }

  function refreshScope(scopeId: string): void {
    refreshInBatches(subscribersByScope.get(scopeId) ?? []).catch(logFailure);
  }

  function sendChange(change: Change, targets: Iterable<Subscriber>): void {
    const { collection, row } = change;
    const encodeRecord = createRecordEncoder(collection);
    for (const subscriber of targets) {
      const record = findVisibleRecord(subscriber.access, collection, row);
      if (record) {
        sendMessage(subscriber, encodeRecord(record));
      }
      if (changesAccess(change, subscriber)) {
        subscriber.socket.close(CloseCode.accessChanged);
      }
    }
  }

  function broadcastChange(change: Change): void {
    const { collection, row } = change;
    const targets = [...(subscribersByScope.get(row.scopeId) ?? [])];
    if (isSchoolCollection(collection)) {
      // These rows hold admins' secrets, and a school role can have ended in a class other than the socket's.
      refreshInBatches(targets)
        .then(() => sendChange(change, targets))
        .catch(logFailure);
    } else {
      sendChange(change, targets);
    }
    if (collection === membershipCollection) {
      // A role in one class also decides the school role on the user's other sockets.
      refreshScope(row.scopeId);
    }
  }

  async function broadcastRemoteChange(reference: RowReference): Promise<void> {
    const collection = registry.collections.find(({ name }) => name === reference.collection);
    if (!collection || !subscribersByScope.has(reference.scopeId)) {
      return;
    }
    const row = await findRow(db, collection, reference.scopeId, reference.id);
    if (row) {
      broadcastChange({ collection, row });
    }
  }

  changeBus.events.on('localChange', broadcastChange);
  changeBus.events.on('remoteChange', (reference) => void broadcastRemoteChange(reference).catch(logFailure));
  changeBus.events.on('scopeInvalidated', refreshScope);
  changeBus.events.on('reconnect', () => void refreshInBatches(subscribers).catch(logFailure));

  return {
    subscribers,
    addSubscriber(subscriber) {
      if ((subscribersByScope.get(subscriber.access.userId)?.size ?? 0) >= MAX_SOCKETS_PER_USER) {
        subscriber.socket.close(CloseCode.tooManySockets);
        return;
      }
      subscribers.add(subscriber);
      for (const scopeId of subscriber.scopeIds) {
        subscribersByScope.set(scopeId, (subscribersByScope.get(scopeId) ?? new Set<Subscriber>()).add(subscriber));
      }
      // Catches a removal or sign-out that committed during the handshake.
      refreshInBatches([subscriber]).catch(logFailure);
    },
    removeSubscriber(subscriber) {
      subscribers.delete(subscriber);
      for (const scopeId of subscriber.scopeIds) {
        const scopeSubscribers = subscribersByScope.get(scopeId);
        scopeSubscribers?.delete(subscriber);
        if (scopeSubscribers?.size === 0) {
          subscribersByScope.delete(scopeId);
        }
      }
    },
  };
}
