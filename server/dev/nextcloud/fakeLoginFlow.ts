import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { Router } from 'express';
import type { NextcloudCredentials } from '../../src/nextcloud/schemas.ts';

function buildPage(content: string): string {
  return `<!doctype html><meta name="viewport" content="width=device-width"><title>Fake Nextcloud</title><h1>Fake Nextcloud</h1>${content}`;
}

/** Login Flow v2 with a page that grants access without a password. */
export function createLoginFlowRouter(serverUrl: string, grantAccess: () => NextcloudCredentials): Router {
  const flowUrl = `${serverUrl}/index.php/login/v2`;
  const grantedTokens = new Set<string>();
  return Router()
    .post('/', (_request, response) => {
      const token = randomUUID();
      response.json({ poll: { token, endpoint: `${flowUrl}/poll` }, login: `${flowUrl}/flow/${token}` });
    })
    .get('/flow/:token', (_request, response) => {
      response.send(buildPage('<form method="post"><button>Grant access</button></form>'));
    })
    .post('/flow/:token', (request, response) => {
      grantedTokens.add(request.params.token);
      response.send(buildPage('<p>Account connected. You can close this window.</p>'));
    })
    .post('/poll', async (request, response) => {
      if (!grantedTokens.delete(new URLSearchParams(await text(request)).get('token') ?? '')) {
        response.sendStatus(404);
        return;
      }
      const { username, appPassword } = grantAccess();
      response.json({ server: serverUrl, loginName: username, appPassword });
    });
}
