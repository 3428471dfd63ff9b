import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_OPTIONS } from './database.ts';

const RECONNECT_DELAY_MS = 1000;

interface ListenerOptions {
  connectionString: string;
  channel: string;
  logger: Logger;
  onPayload: (payload: string) => void;
  /** Called after a reconnect: notifications sent in between are lost. */
  onReconnect: () => void;
}

/** Keeps one LISTEN connection open. The returned function closes it. */
export async function startListener({
  connectionString,
  channel,
  logger,
  onPayload,
  onReconnect,
}: ListenerOptions): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function logFailure(error: unknown): void {
    logger.warn({ error }, 'LISTEN connection failed');
  }

  function handleNotification({ payload = '' }: pg.Notification): void {
    try {
      onPayload(payload);
    } catch (error) {
      logger.error({ error }, 'NOTIFY payload could not be handled');
    }
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(() => void connectClient().then(onReconnect, logFailure), RECONNECT_DELAY_MS);
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client({ connectionString, ...CONNECTION_OPTIONS });
    client.on('notification', handleNotification);
    client.on('error', logFailure);
    // `end` also follows a failed connection attempt.
    client.on('end', scheduleReconnect);
    await client.connect();
    try {
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      // A standby rejects LISTEN until it is promoted. Ending the connection schedules the next attempt.
      await client.end();
      throw error;
    }
  }

  await connectClient();
  return async () => {
    clearTimeout(reconnectTimer);
    client.off('end', scheduleReconnect);
    await client.end();
  };
}
