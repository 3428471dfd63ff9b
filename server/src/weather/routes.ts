import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema, plainDateSchema } from '../http/schemas.ts';
import { getForecast } from './forecast.ts';
import { deleteHomeLocation, setHomeLocation } from './homeLocation.ts';
import { forecastSchema, homeLocationInputSchema, homeLocationSchema } from './schemas.ts';

export const weatherRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/weather-availability',
    operationId: 'getWeatherAvailability',
    summary: 'Tell whether this server has a weather provider',
    response: z.object({ isAvailable: z.boolean() }),
    handle: ({ context }) => ({ isAvailable: context.weatherProvider !== undefined }),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/weather',
    operationId: 'getForecast',
    summary: "Get one day's hourly forecast for the caller's home, the route and the school",
    params: classParamsSchema,
    query: z.strictObject({ date: plainDateSchema }),
    response: forecastSchema,
    handle: ({ context, params, query }) => getForecast(context, params.classId, query.date),
  }),
  defineRoute({
    method: 'put',
    path: '/me/home-location',
    operationId: 'setHomeLocation',
    summary: "Set the caller's home location, rounded to two decimals",
    body: homeLocationInputSchema,
    response: homeLocationSchema,
    handle: ({ context, body }) => setHomeLocation(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/home-location',
    operationId: 'deleteHomeLocation',
    summary: "Erase the caller's home location",
    response: homeLocationSchema,
    handle: ({ context }) => deleteHomeLocation(context),
  }),
];
