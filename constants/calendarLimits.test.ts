import { readFileSync } from 'node:fs';
import * as limits from './calendarLimits';

const { schemas } = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components;

it.each([
  ['MAX_EVENT_TITLE_LENGTH', 'NewEvent', 'title'],
  ['MAX_EVENT_LOCATION_LENGTH', 'NewEvent', 'location'],
  ['MAX_EVENT_DESCRIPTION_LENGTH', 'NewEvent', 'description'],
  ['MAX_SCHOOL_FREE_DAY_NAME_LENGTH', 'NewSchoolFreeDay', 'name'],
])("%s equals the server's limit", (limitName, schemaName, fieldName) => {
  expect(limits[limitName]).toBe(schemas[schemaName].properties[fieldName].maxLength);
});
