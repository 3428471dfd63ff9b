// The server enforces these limits; `limits.test.ts` checks them against its OpenAPI file.
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_CLASS_NAME_LENGTH = 30;
export const MAX_SCHOOL_NAME_LENGTH = 100;
export const MAX_SUBJECT_NAME_LENGTH = 40;
export const MAX_TASK_TITLE_LENGTH = 120;
export const MAX_TASK_DETAILS_LENGTH = 10_000;
export const MAX_CHAT_MESSAGE_LENGTH = 2000;
export const MAX_LETTER_TITLE_LENGTH = 120;
export const MAX_LETTER_BODY_LENGTH = 10_000;
export const MAX_CHILD_NAME_LENGTH = 40;
export const MAX_CHILD_COUNT = 4;
export const MAX_GRADE_LABEL_LENGTH = 120;
export const MAX_NOTE_TITLE_LENGTH = 120;
export const MAX_NOTE_BODY_LENGTH = 20_000;
export const MAX_ICS_FILE_BYTES = 5 * 1024 * 1024;
