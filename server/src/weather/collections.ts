import { defineCollection } from '../sync/collection.ts';
import { homeLocationSchema } from './schemas.ts';
import { homeLocations } from './tables.ts';

export const homeLocationCollection = defineCollection({
  name: 'homeLocations',
  eventType: 'homeLocation.changed',
  scopeTypes: ['user'],
  table: homeLocations,
  schema: homeLocationSchema,
  toRecord: (row) => row,
});
