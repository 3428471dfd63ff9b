import { subDays } from 'date-fns/subDays';
import type { Clock } from '@/services/clock';
import type { PushGateway } from '@/services/push/types';
import { CACHE_PREFIX, readJson, type KeyValueStorage } from '@/services/storage';
import { createMutex } from '../sync/concurrency';
import type { SyncClient } from '../sync/syncClient';

const STORAGE_KEY = `${CACHE_PREFIX}push/1/deliveryLog`;
// Longer than the 7 days that a notification lives at most.
const RETENTION_DAYS = 8;

/** The notifications that this device has shown or scheduled: their time by `deduplicationKey`. */
export type DeliveryLog = Map<string, string>;

/** The open app, the background task and sign-out share the log and the system's schedule, so they never overlap. */
export const runPushOperation = createMutex();

export async function loadDeliveryLog(storage: KeyValueStorage, clock: Clock): Promise<DeliveryLog> {
  const entries = (await readJson<[string, string][]>(storage, STORAGE_KEY)) ?? [];
  const cutoff = subDays(clock.now(), RETENTION_DAYS).toISOString();
  return new Map(entries.filter(([, instant]) => instant > cutoff));
}

export function saveDeliveryLog(sync: SyncClient, log: DeliveryLog): Promise<void> {
  return sync.storeItem(STORAGE_KEY, JSON.stringify([...log]));
}

/** Call it after the session has closed. A failure is logged, because it must not prevent the sign-out. */
export function clearNotifications(pushGateway: PushGateway): Promise<void> {
  return runPushOperation(() => pushGateway.unregister()).catch(console.error);
}
