import type { Schemas } from '@/services/api/types';
import { buildEditableFields, buildSyncedFields, CLASS_ID, NOW } from './builders';

/** Converts a time without an offset, read in the host's time zone, to the API's form. */
export function buildInstant(localTime: string): string {
  return new Date(localTime).toISOString();
}

export function buildEvent(overrides: Partial<Schemas['Event']> = {}): Schemas['Event'] {
  return {
    ...buildEditableFields(CLASS_ID),
    classId: CLASS_ID,
    schoolId: null,
    visibility: 'class',
    title: 'Book fair',
    description: '',
    location: '',
    allDay: false,
    start: buildInstant('2027-01-11T09:30'),
    end: buildInstant('2027-01-11T13:00'),
    icsUid: null,
    icsRecurrenceId: null,
    importId: null,
    ...overrides,
  };
}

export function buildSchoolFreeDay(overrides: Partial<Schemas['SchoolFreeDay']> = {}): Schemas['SchoolFreeDay'] {
  return {
    ...buildSyncedFields(CLASS_ID),
    classId: CLASS_ID,
    name: 'Carnival',
    startDate: '2027-02-08',
    endDate: '2027-02-08',
    ...overrides,
  };
}

export function buildWeatherHour(overrides: Partial<Schemas['WeatherHour']> = {}): Schemas['WeatherHour'] {
  return { hour: 8, temperature: 10, precipitation: 0, precipitationProbability: 0, condition: 'cloudy', ...overrides };
}

export function buildForecast(overrides: Partial<Schemas['Forecast']> = {}): Schemas['Forecast'] {
  return {
    date: '2027-01-11',
    fetchedAt: buildInstant(NOW),
    isStale: false,
    home: [],
    route: [],
    school: [buildWeatherHour()],
    ...overrides,
  };
}
