import { readFileSync } from 'node:fs';
import * as limits from './limits';

const { paths, components } = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

function getBodyField(path, fieldName) {
  const { schema } = paths[path].post.requestBody.content['application/json'];
  const resolvedSchema = schema.$ref ? components.schemas[schema.$ref.split('/').pop()] : schema;
  return resolvedSchema.properties[fieldName];
}

it.each([
  ['MIN_PASSWORD_LENGTH', '/auth/sign-up', 'password', 'minLength'],
  ['MAX_PASSWORD_LENGTH', '/auth/sign-up', 'password', 'maxLength'],
  ['MAX_DISPLAY_NAME_LENGTH', '/auth/sign-up', 'displayName', 'maxLength'],
  ['MAX_CLASS_NAME_LENGTH', '/classes', 'name', 'maxLength'],
  ['MAX_SCHOOL_NAME_LENGTH', '/classes', 'schoolName', 'maxLength'],
  ['MAX_SUBJECT_NAME_LENGTH', '/subjects', 'name', 'maxLength'],
  ['MAX_TASK_TITLE_LENGTH', '/tasks', 'title', 'maxLength'],
  ['MAX_TASK_DETAILS_LENGTH', '/tasks', 'details', 'maxLength'],
  ['MAX_SHORT_NAME_LENGTH', '/subjects', 'shortName', 'maxLength'],
  ['MAX_TEACHER_LENGTH', '/subjects', 'teacher', 'maxLength'],
  ['MAX_ROOM_LENGTH', '/subjects', 'room', 'maxLength'],
  ['MAX_FEED_NAME_COUNT', '/subjects', 'feedNames', 'maxItems'],
  ['MAX_CHAT_MESSAGE_LENGTH', '/chat', 'text', 'maxLength'],
  ['MAX_LETTER_TITLE_LENGTH', '/letters', 'title', 'maxLength'],
  ['MAX_LETTER_BODY_LENGTH', '/letters', 'body', 'maxLength'],
  ['MAX_GRADE_LABEL_LENGTH', '/grades', 'label', 'maxLength'],
  ['MAX_NOTE_TITLE_LENGTH', '/notes', 'title', 'maxLength'],
  ['MAX_NOTE_BODY_LENGTH', '/notes', 'body', 'maxLength'],
])("%s equals the server's limit", (limitName, path, fieldName, keyword) => {
  expect(limits[limitName]).toBe(getBodyField(path, fieldName)[keyword]);
});
