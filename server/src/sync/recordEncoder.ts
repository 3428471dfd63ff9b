import type { Collection, SyncedFields } from './collection.ts';
import { encodeMessage } from './subscriber.ts';

function isShallowEqual(first: Record<string, unknown>, second: Record<string, unknown>): boolean {
  const names = Object.keys(first);
  return (
    names.length === Object.keys(second).length && names.every((name) => name in second && first[name] === second[name])
  );
}

/** Most viewers see the same record, so the returned function reuses its last message for an equal one. */
export function createRecordEncoder({ eventType, name }: Collection): (record: SyncedFields) => Buffer {
  let last: { record: SyncedFields; message: Buffer } | undefined;
  return (record) => {
    if (!last || !isShallowEqual(record, last.record)) {
      last = { record, message: encodeMessage({ type: eventType, collection: name, record }) };
    }
    return last.message;
  };
}
