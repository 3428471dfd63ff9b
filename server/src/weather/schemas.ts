import { z } from 'zod';
import { latitudeSchema, longitudeSchema, townNameSchema } from '../schools/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';

export const weatherConditionSchema = z
  .enum([
    'clear-day',
    'clear-night',
    'partly-cloudy-day',
    'partly-cloudy-night',
    'cloudy',
    'wind',
    'fog',
    'rain',
    'sleet',
    'snow',
    'hail',
    'thunderstorm',
  ])
  .meta({ id: 'WeatherCondition' });

const weatherHourSchema = z
  .object({
    hour: z.int().describe('The hour of the day in Europe/Berlin, 0 to 23'),
    temperature: z.number().nullable().describe('In °C at the full hour'),
    precipitation: z.number().nullable().describe('In mm during the preceding hour'),
    precipitationProbability: z.number().nullable().describe('In percent for the preceding hour'),
    condition: weatherConditionSchema.nullable(),
  })
  .meta({ id: 'WeatherHour' });

export const forecastSchema = z
  .object({
    date: z.iso.date(),
    fetchedAt: z.iso.datetime().describe('When the oldest part was fetched from the provider'),
    isStale: z.boolean().describe('True when the provider failed and this is its last forecast'),
    home: z.array(weatherHourSchema).describe('Empty without a home location'),
    route: z.array(weatherHourSchema).describe('Halfway between home and school'),
    school: z.array(weatherHourSchema).describe('Empty for a school without coordinates'),
  })
  .meta({ id: 'Forecast' });

export const homeLocationInputSchema = z
  .strictObject({ lat: latitudeSchema, lon: longitudeSchema, town: townNameSchema.optional() })
  .meta({ id: 'HomeLocationInput' });

export const homeLocationSchema = syncedRecordSchema
  .extend({ lat: z.number().nullable(), lon: z.number().nullable(), town: z.string().nullable() })
  .meta({ id: 'HomeLocation' });

export type WeatherHour = z.infer<typeof weatherHourSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
export type HomeLocationInput = z.infer<typeof homeLocationInputSchema>;
export type HomeLocation = z.infer<typeof homeLocationSchema>;
