import { z } from 'zod';

// PostgreSQL stores neither NUL characters nor unpaired surrogates.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const SUPPORTED_YEAR = /^(19|20|21)\d\d-/;
const SUPPORTED_YEAR_MESSAGE = 'year must be between 1900 and 2199';

export const idSchema = z.uuid().toLowerCase();
export const plainDateSchema = z.iso.date().refine((date) => SUPPORTED_YEAR.test(date), SUPPORTED_YEAR_MESSAGE);
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((instant) => SUPPORTED_YEAR.test(instant), SUPPORTED_YEAR_MESSAGE);
export const versionSchema = z.int32().min(1);

/** The base of every free-text request field. */
export const textSchema = z
  .string()
  .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'must not contain NUL or unpaired surrogates');

export const idParamsSchema = z.strictObject({ id: idSchema });
export const classParamsSchema = z.strictObject({ classId: idSchema });
export const memberParamsSchema = classParamsSchema.extend({ userId: idSchema });
export const versionQuerySchema = z.strictObject({ version: z.coerce.number().pipe(versionSchema) });
