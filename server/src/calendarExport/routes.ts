import { z } from 'zod';
import { NotFoundError } from '../http/errors.ts';
import { definePublicRoute, defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema } from '../http/schemas.ts';
import { calculateEtag, formatCalendar } from './formatIcs.ts';
import { loadCalendar } from './loadCalendar.ts';
import { subscriptionSchema } from './schemas.ts';
import { sendIcs } from './sendIcs.ts';
import { authenticateToken, ensureSubscription, findSubscription, revokeSubscription } from './subscriptions.ts';

export const calendarExportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/calendar-subscription',
    operationId: 'getCalendarSubscription',
    summary: "Get the caller's secret ICS URL and CalDAV login, if they have created them",
    params: classParamsSchema,
    response: z.object({ subscription: subscriptionSchema.nullable() }),
    handle: async ({ context, params }) => ({ subscription: await findSubscription(context, params.classId) }),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/{classId}/calendar-subscription',
    operationId: 'createCalendarSubscription',
    summary: "Create the caller's secret ICS URL and CalDAV login, or return the existing ones",
    params: classParamsSchema,
    response: subscriptionSchema,
    handle: ({ context, params }) => ensureSubscription(context, params.classId),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/{classId}/calendar-subscription',
    operationId: 'revokeCalendarSubscription',
    summary: "Revoke the caller's ICS URL and CalDAV login",
    params: classParamsSchema,
    handle: ({ context, params }) => revokeSubscription(context, params.classId),
  }),
  definePublicRoute({
    method: 'get',
    path: '/calendar-feeds/{token}/ranzen.ics',
    operationId: 'getCalendarFeed',
    summary: "Get the calendar of the token's owner as ICS",
    params: z.strictObject({ token: z.string() }),
    responseMediaType: 'text/calendar',
    async handle({ context, params, request, response }) {
      const access = await authenticateToken(context.db, params.token);
      if (!access) {
        throw new NotFoundError('Calendar');
      }
      const calendar = await loadCalendar(context, access);
      await sendIcs(request, response, calculateEtag(calendar), () => formatCalendar(calendar));
    },
  }),
];
