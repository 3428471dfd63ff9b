import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.ts';
import { textSchema } from '../http/schemas.ts';
import { townSchema } from './schemas.ts';
import { searchTowns } from './searchTowns.ts';

export const townRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/towns',
    operationId: 'searchTowns',
    summary: 'Search German towns by name (data: GeoNames, CC BY 4.0)',
    query: z.strictObject({ query: textSchema.max(100) }),
    response: z.object({ towns: z.array(townSchema) }),
    handle: ({ query }) => ({ towns: searchTowns(query.query) }),
  }),
];
