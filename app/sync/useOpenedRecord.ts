import { useState } from 'react';

/**
 * Returns `record` as it was when an editor first had it. Saving against that version turns a classmate's edit
 * in the meantime into a conflict instead of overwriting it.
 */
export function useOpenedRecord<Item extends { deleted: boolean }>(record: Item | undefined): Item | undefined {
  const liveRecord = record?.deleted ? undefined : record;
  const [openedRecord, setOpenedRecord] = useState(liveRecord);
  if (!openedRecord && liveRecord) {
    setOpenedRecord(liveRecord);
  }
  return openedRecord;
}
