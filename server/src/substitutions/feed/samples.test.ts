import express from 'express';
import { describe, expect, it } from 'vitest';
import { createTestClass } from '../../../test/testClasses.ts';
import { PLAN_FIXTURE_DIRECTORY, startTestFeedServer } from '../../../test/testFeeds.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { createOutboundClient } from '../../outbound/outboundClient.ts';
import samples from '../fixtures/expected.json' with { type: 'json' };

const server = await startTestServer({ outboundClient: createOutboundClient(['127.0.0.1']) });

describe('samples', async () => {
  const { id, admin } = await createTestClass(server);

  async function previewSample(path, fetchDate) {
    const feedServer = await startTestFeedServer(express.static(PLAN_FIXTURE_DIRECTORY));
    server.setTime(`${fetchDate}T08:00:00Z`);
    const { body } = await server.anonymous
      .post('/auth/sign-in')
      .send({ email: admin.email, password: admin.password });
    return server.anonymous
      .post(`/classes/${id}/substitution-feed/preview`)
      .auth(body.token, { type: 'bearer' })
      .send({ url: `${feedServer.url}/${path}`, className: samples.className });
  }

  const readableSamples = Object.entries(samples.files).filter(([, { expected }]) => expected !== 'error');

  it.each(readableSamples)('reads %s', async (path, { format, fetchDate, expected }) => {
    const response = await previewSample(path, fetchDate);

    expect(response.body).toMatchObject({
      format,
      substitutions: expected.map((entry) => ({ room: '', teacher: '', ...entry })),
    });
  });

  it('rejects login-page.html', async () => {
    expect((await previewSample('login-page.html', '2027-04-12')).body.code).toBe('plan_login_page');
  });
});
