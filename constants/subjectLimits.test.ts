import { readFileSync } from 'node:fs';
import * as limits from './subjectLimits';

it("equals the server's limits", () => {
  const { paths } = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
  const { properties } = paths['/subjects'].post.requestBody.content['application/json'].schema;

  expect({ ...limits }).toEqual({
    MAX_SHORT_NAME_LENGTH: properties.shortName.maxLength,
    MAX_TEACHER_LENGTH: properties.teacher.maxLength,
    MAX_ROOM_LENGTH: properties.room.maxLength,
    MAX_FEED_NAME_LENGTH: properties.feedNames.items.maxLength,
    MAX_FEED_NAME_COUNT: properties.feedNames.maxItems,
  });
});
