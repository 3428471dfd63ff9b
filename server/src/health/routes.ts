import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { definePublicRoute, type Route } from '../http/route.ts';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Answer 200 when the database answers',
    response: z.object({ status: z.string() }),
    handle: async ({ context }) => {
      await context.db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  }),
];
