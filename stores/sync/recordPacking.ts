import type { SyncedRecord } from '@/services/api/types';

/** Records with each field name and each distinct value stored once. Ids repeat a lot, so this is far smaller. */
export interface PackedRecords {
  fieldNames: string[];
  values: unknown[];
  /** For each record and field an index into `values`, or ABSENT. */
  rows: number[][];
}

const ABSENT = -1;

export function packRecords(records: SyncedRecord[]): PackedRecords {
  const fieldNames = [...new Set(records.flatMap((record) => Object.keys(record)))];
  const indexesByValue = new Map<unknown, number>();

  function getValueIndex(value: unknown): number {
    if (value !== undefined && !indexesByValue.has(value)) {
      indexesByValue.set(value, indexesByValue.size);
    }
    return indexesByValue.get(value) ?? ABSENT;
  }

  const rows = records.map((record) => fieldNames.map((name) => getValueIndex(Reflect.get(record, name))));
  return { fieldNames, values: [...indexesByValue.keys()], rows };
}

export function unpackRecords({ fieldNames, values, rows }: PackedRecords): SyncedRecord[] {
  // Copying an object that has every field is faster than adding the fields one by one.
  const emptyFields = Object.fromEntries(fieldNames.map((name) => [name, undefined]));
  const template = { id: '', scopeId: '', revision: 0, deleted: false, ...emptyFields };
  return rows.map((row) => {
    const record: SyncedRecord & Record<string, unknown> = { ...template };
    fieldNames.forEach((name, fieldIndex) => {
      const valueIndex = row[fieldIndex] ?? ABSENT;
      if (valueIndex !== ABSENT) {
        record[name] = values[valueIndex];
      }
    });
    return record;
  });
}
