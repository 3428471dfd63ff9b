import { z } from 'zod';

/** ISO 3166-2 codes. */
export const FEDERAL_STATES = [
  'DE-BW',
  'DE-BY',
  'DE-BE',
  'DE-BB',
  'DE-HB',
  'DE-HH',
  'DE-HE',
  'DE-MV',
  'DE-NI',
  'DE-NW',
  'DE-RP',
  'DE-SL',
  'DE-SN',
  'DE-ST',
  'DE-SH',
  'DE-TH',
] as const;

export const federalStateSchema = z.enum(FEDERAL_STATES).meta({ id: 'FederalState' });

export type FederalState = z.infer<typeof federalStateSchema>;
