import { z } from 'zod';
import { federalStateSchema } from '../schools/federalStates.ts';

/** A row of towns.json: name, federal state, latitude and longitude. */
export const townRowSchema = z.tuple([z.string(), federalStateSchema, z.number(), z.number()]);

export const townSchema = z
  .object({
    name: z.string(),
    federalState: federalStateSchema,
    lat: z.number(),
    lon: z.number(),
    nearestCity: z
      .object({ name: z.string(), distanceKm: z.int() })
      .nullable()
      .describe('Distinguishes towns of the same name. Null for a major city'),
  })
  .meta({ id: 'Town' });

export type TownRow = z.infer<typeof townRowSchema>;
export type Town = z.infer<typeof townSchema>;
