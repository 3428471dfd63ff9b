import type { CollectionName } from '@/services/api/types';
import { useTaskDescriber } from '../tasks/useTaskDescriber';
import type { RecordDescriber } from './recordDescriber';

/** One describer for each collection whose queued writes hold user input. */
export function useRecordDescribers(): Partial<Record<CollectionName, RecordDescriber>> {
  return {
    tasks: useTaskDescriber(),
  };
}
