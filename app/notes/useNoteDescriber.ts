import { useTranslation } from 'react-i18next';
import type { RecordDescriber } from '../sync/recordDescriber';
import { NoteConflictSheet } from './NoteConflictSheet';

export function useNoteDescriber(): RecordDescriber {
  const { t } = useTranslation();
  return {
    titleField: 'title',
    describeField: (name, note) =>
      name === 'title' || name === 'body' ? { label: t(`notes.fields.${name}`), text: String(note[name]) } : undefined,
    CustomConflictSheet: NoteConflictSheet,
  };
}
