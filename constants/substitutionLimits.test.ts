import { readFileSync } from 'node:fs';
import * as limits from './substitutionLimits';

it("equals the server's limits", () => {
  const { schemas } = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components;
  const { className, url, login } = schemas.SubstitutionFeedInput.properties;

  expect(limits).toMatchObject({
    MAX_PLAN_CLASS_NAME_LENGTH: className.maxLength,
    MAX_FEED_URL_LENGTH: url.maxLength,
    MAX_FEED_LOGIN_LENGTH: login.anyOf[0].properties.password.maxLength,
    MAX_SUBSTITUTION_NOTE_LENGTH: schemas.LessonChange.properties.note.maxLength,
  });
});
