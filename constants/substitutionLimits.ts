// The server enforces these limits; `substitutionLimits.test.ts` checks the lengths against its OpenAPI file.
export const MAX_PLAN_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_PLAN_CLASS_NAME_LENGTH = 40;
export const MAX_FEED_URL_LENGTH = 2000;
export const MAX_FEED_LOGIN_LENGTH = 200;
export const MAX_SUBSTITUTION_NOTE_LENGTH = 500;
