import { z } from 'zod';
import { idSchema, textSchema } from '../http/schemas.ts';
import { editableRecordSchema, editShape } from '../sync/editable.ts';

// The app saves while the user types, so neither field is trimmed or required to have text.
const noteContentSchema = z.strictObject({ title: textSchema.max(120), body: textSchema.max(20_000) });

export const noteSchema = editableRecordSchema
  .extend({ ...noteContentSchema.shape, userId: z.uuid() })
  .meta({ id: 'Note' });

export const newNoteSchema = noteContentSchema.extend({ id: idSchema }).meta({ id: 'NewNote' });

export const notePatchSchema = noteContentSchema.partial().extend(editShape).meta({ id: 'NotePatch' });

export type Note = z.infer<typeof noteSchema>;
export type NewNote = z.infer<typeof newNoteSchema>;
export type NotePatch = z.infer<typeof notePatchSchema>;
