import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startLoopbackServer } from '../../dev/loopbackServer.ts';
import { linkTestNextcloud, startTestNextcloud } from '../../test/testNextcloud.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullUserChanges } from '../../test/testSync.ts';
import { createTestUser } from '../../test/testUsers.ts';
import { normalizeServerUrl } from './serverUrl.ts';
import { nextcloudLinks } from './tables.ts';

const server = await startTestServer();

async function createLinkedUser() {
  const user = await createTestUser(server);
  return { user, nextcloud: await linkTestNextcloud(user) };
}

async function sendCredentials(overrides) {
  const { credentials } = await startTestNextcloud();
  const user = await createTestUser(server);
  return user.api.put('/nextcloud/link').send({ ...credentials, ...overrides });
}

async function startFlow(serverUrl) {
  const user = await createTestUser(server);
  const { body } = await user.api.post('/nextcloud/login-flow').send({ serverUrl });
  return { body, pollFlow: async () => (await user.api.post('/nextcloud/login-flow/poll')).body };
}

async function startStubServer(buildBody) {
  const stub = await startLoopbackServer((_request, response) => response.end(buildBody(stub.url)));
  onTestFinished(stub.stop);
  return stub.url;
}

it.each([
  ['cloud.example.org', 'https://cloud.example.org'],
  ['HTTPS://Example.org:8443/nextcloud/', 'https://example.org:8443/nextcloud'],
  ['https://example.org/nextcloud/index.php/apps/files/?dir=/Schule', 'https://example.org/nextcloud'],
  ['https://apps.example.org/apps/dashboard/#/', 'https://apps.example.org'],
  ['https://lena:secret@example.org/remote.php/dav/files/lena', 'https://example.org'],
])('normalizes the server URL %s', (input, expectedUrl) => {
  expect(normalizeServerUrl(input)).toBe(expectedUrl);
});

describe('linking with an app password', () => {
  it('never returns the password', async () => {
    const { body } = await sendCredentials();

    expect(Object.keys(body).sort().join()).toBe(
      'deleted,id,needsRelink,revision,scopeId,serverUrl,storesUploads,username',
    );
  });

  it('stores the password encrypted', async () => {
    await createLinkedUser();

    const rows = await server.dependencies.db.select().from(nextcloudLinks);

    expect(JSON.stringify(rows)).not.toContain('demo-app-password');
  });

  it('reports a wrong password', async () => {
    expect((await sendCredentials({ appPassword: 'wrong' })).body.code).toBe('nextcloud_wrong_password');
  });

  it('reports a server that is no Nextcloud', async () => {
    const serverUrl = await startStubServer(() => '<html>Welcome</html>');

    expect((await sendCredentials({ serverUrl })).body.code).toBe('nextcloud_invalid_response');
  });

  it('rejects plain HTTP', async () => {
    // Tests exempt only the literal 127.0.0.1 from the HTTPS rule.
    const serverUrl = (await startStubServer(() => '')).replace('127.0.0.1', 'localhost');

    expect((await sendCredentials({ serverUrl })).body.code).toBe('nextcloud_invalid_url');
  });

  it('sends too few wrong passwords to trigger throttling', async () => {
    const nextcloud = await startTestNextcloud();
    const user = await createTestUser(server);
    const credentials = { ...nextcloud.credentials, appPassword: 'wrong' };

    await Promise.all(Array.from({ length: 10 }, () => user.api.put('/nextcloud/link').send(credentials)));

    expect(nextcloud.requestMethods).toHaveLength(4);
  });
});

describe('Login Flow v2', () => {
  it('is pending until the user grants access', async () => {
    const { pollFlow } = await startFlow((await startTestNextcloud()).credentials.serverUrl);

    expect(await pollFlow()).toEqual({ link: null });
  });

  it('links the account after the grant', async () => {
    const { serverUrl } = (await startTestNextcloud()).credentials;
    const { body, pollFlow } = await startFlow(serverUrl);

    await fetch(body.loginUrl, { method: 'POST' });

    expect(await pollFlow()).toMatchObject({ link: { serverUrl, username: 'lena@example.org', needsRelink: false } });
  });

  it('expires after 20 minutes', async () => {
    const { pollFlow } = await startFlow((await startTestNextcloud()).credentials.serverUrl);

    server.setTime('2027-01-08T10:21:00Z');

    expect((await pollFlow()).code).toBe('nextcloud_login_expired');
  });

  it.each([
    ['a poll endpoint on another origin', (url) => [url.replace('127.0.0.1', 'localhost'), url]],
    ['a login page that is a script', (url) => [url, 'javascript:void(0)']],
  ])('rejects %s', async (_description, getUrls) => {
    const serverUrl = await startStubServer((url) => {
      const [endpoint, login] = getUrls(url);
      return JSON.stringify({ poll: { token: 'token', endpoint }, login });
    });

    expect((await startFlow(serverUrl)).body.code).toBe('nextcloud_invalid_response');
  });
});

it('revokes the app password when the account is deleted', async () => {
  const { user, nextcloud } = await createLinkedUser();

  await user.api.delete('/me').send({ password: user.password }).expect(204);

  expect(nextcloud.isPasswordRevoked).toBe(true);
});

describe('unlinking', () => {
  it('revokes the app password', async () => {
    const { user, nextcloud } = await createLinkedUser();

    await user.api.delete('/nextcloud/link').expect(200);

    expect(nextcloud.isPasswordRevoked).toBe(true);
  });

  it('erases a link whose password cannot be decrypted', async () => {
    const { user } = await createLinkedUser();
    const encryptedAppPassword = Buffer.alloc(40).toString('base64');
    await server.dependencies.db
      .update(nextcloudLinks)
      .set({ encryptedAppPassword })
      .where(eq(nextcloudLinks.id, user.id));

    await user.api.delete('/nextcloud/link').expect(200);
  });

  it('erases the link while Nextcloud is unreachable', async () => {
    const { user, nextcloud } = await createLinkedUser();
    nextcloud.interceptRequest = (request) => request.socket.destroy();

    const { body } = await user.api.delete('/nextcloud/link').expect(200);

    expect(body).toMatchObject({ deleted: true, serverUrl: '', username: '' });
  });
});

describe('a revoked password', () => {
  async function createRevokedUser() {
    const { user, nextcloud } = await createLinkedUser();
    nextcloud.isPasswordRevoked = true;
    await user.api.get('/nextcloud/entries').expect(409);
    return { user, nextcloud };
  }

  it('asks for a relink', async () => {
    const { user } = await createRevokedUser();

    expect(await pullUserChanges(user)).toMatchObject({ nextcloudLinks: [{ needsRelink: true }] });
  });

  it('is never sent again', async () => {
    const { user, nextcloud } = await createRevokedUser();

    await user.api.get('/nextcloud/entries');
    await user.api.delete('/nextcloud/link');

    expect(nextcloud.requestMethods).toEqual(['PROPFIND']);
  });

  it('is replaced by a relink', async () => {
    const { user, nextcloud } = await createRevokedUser();
    nextcloud.isPasswordRevoked = false;

    await user.api.put('/nextcloud/link').send(nextcloud.credentials);

    await user.api.get('/nextcloud/entries').expect(200);
  });
});
