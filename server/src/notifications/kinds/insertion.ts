import { isEqual } from 'date-fns/isEqual';
import type { EditableTable } from '../../sync/editable.ts';
import type { Change } from '../../sync/trigger.ts';

/** A bulk update, such as an anonymization, has no `previousRow` either, but leaves `createdAt` in the past. */
export function isInsertion(
  { row, previousRow }: Pick<Change<EditableTable>, 'row' | 'previousRow'>,
  now: Date,
): boolean {
  return !previousRow && !row.deleted && isEqual(row.createdAt, now);
}
