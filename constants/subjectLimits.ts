// The server enforces these limits; `subjectLimits.test.ts` checks them against its OpenAPI file.
export const MAX_SHORT_NAME_LENGTH = 10;
export const MAX_TEACHER_LENGTH = 60;
export const MAX_ROOM_LENGTH = 40;
export const MAX_FEED_NAME_LENGTH = 40;
export const MAX_FEED_NAME_COUNT = 20;
