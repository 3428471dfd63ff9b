// The server enforces these limits; `calendarLimits.test.ts` checks them against its OpenAPI file.
export const MAX_EVENT_TITLE_LENGTH = 200;
export const MAX_EVENT_LOCATION_LENGTH = 200;
export const MAX_EVENT_DESCRIPTION_LENGTH = 10_000;
export const MAX_SCHOOL_FREE_DAY_NAME_LENGTH = 60;
