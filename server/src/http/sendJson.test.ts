import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { sendJson } from './sendJson.ts';

const buildItems = (length) => Array.from({ length }, (_, index) => ({ index, title: 'Prüfung "1" 🎒' }));

it.each([
  ['an object without a long array', { items: buildItems(3) }],
  ['an array', buildItems(201)],
  ['a long array that fills its last chunk', { items: buildItems(400) }],
  ['long arrays between other properties', { cursor: '1', tasks: buildItems(201), events: buildItems(401), notes: [] }],
  ['an undefined property before a long array', { cursor: undefined, items: buildItems(201) }],
])('sends %s unchanged', async (_description, body) => {
  const app = express().get('/', (_request, response) => sendJson(response, body));

  expect((await supertest(app).get('/')).body).toEqual(body);
});
