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
])("%s equals the server's limit", (limitName, path, fieldName, keyword) => {
  expect(limits[limitName]).toBe(getBodyField(path, fieldName)[keyword]);
});
