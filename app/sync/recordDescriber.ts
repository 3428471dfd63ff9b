import type { ComponentType } from 'react';

export type Fields = Record<string, unknown>;

export interface FieldDescription {
  label: string;
  text: string;
}

export interface CustomConflictSheetProps {
  recordId: string;
  describer: RecordDescriber;
  onClose: () => void;
}

/** Puts the fields of one collection into the user's words, for the conflict and rejection sheets. */
export interface RecordDescriber {
  titleField: string;
  /** Returns undefined for a field that the user does not see, such as an id. */
  describeField: (name: string, record: Fields) => FieldDescription | undefined;
  /** Replaces the field-by-field sheet for a queued change, and settles the record's mutations itself. */
  CustomConflictSheet?: ComponentType<CustomConflictSheetProps>;
}
