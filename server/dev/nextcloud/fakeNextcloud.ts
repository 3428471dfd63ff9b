import express, { Router, type RequestHandler } from 'express';
import type { NextcloudCredentials } from '../../src/nextcloud/schemas.ts';
import { startLoopbackServer } from '../loopbackServer.ts';
import { FakeFileTree } from './fakeFileTree.ts';
import { createLoginFlowRouter } from './fakeLoginFlow.ts';
import { createWebDavHandler } from './fakeWebDav.ts';

export const FAKE_SUB_PATH = '/nextcloud';
export const FAKE_LOGIN = { username: 'lena@example.org', appPassword: 'demo-app-password' };
export const FAKE_DAV_USER_ID = 'lena 7b';

export interface FakeNextcloud {
  credentials: NextcloudCredentials;
  tree: FakeFileTree;
  /** The method of each request that needs the password. */
  requestMethods: string[];
  isPasswordRevoked: boolean;
  /** Runs before each authenticated request, and can answer in place of the fake. */
  interceptRequest: RequestHandler;
  stop: () => Promise<void>;
}

function createRouter(nextcloud: FakeNextcloud): Router {
  const expectedAuthorization = `Basic ${btoa(`${FAKE_LOGIN.username}:${FAKE_LOGIN.appPassword}`)}`;

  function grantAccess(): NextcloudCredentials {
    nextcloud.isPasswordRevoked = false;
    return nextcloud.credentials;
  }

  return Router()
    .use('/index.php/login/v2', createLoginFlowRouter(nextcloud.credentials.serverUrl, grantAccess))
    .use(['/ocs', '/remote.php'], (request, response, next) => {
      nextcloud.requestMethods.push(request.method);
      if (nextcloud.isPasswordRevoked || request.get('Authorization') !== expectedAuthorization) {
        response.sendStatus(401);
        return;
      }
      return nextcloud.interceptRequest(request, response, next);
    })
    .get('/ocs/v1.php/cloud/user', (_request, response) => {
      response.json({ ocs: { data: { id: FAKE_DAV_USER_ID } } });
    })
    .delete('/ocs/v2.php/core/apppassword', (_request, response) => {
      nextcloud.isPasswordRevoked = true;
      response.json({ ocs: { data: [] } });
    })
    .use(`/remote.php/dav/files/${encodeURIComponent(FAKE_DAV_USER_ID)}`, createWebDavHandler(nextcloud.tree));
}

/** A Nextcloud with one account under a sub-path. Its files live in memory. */
export async function startFakeNextcloud(port = 0): Promise<FakeNextcloud> {
  const app = express();
  const server = await startLoopbackServer(app, port);
  const nextcloud: FakeNextcloud = {
    credentials: { ...FAKE_LOGIN, serverUrl: server.url + FAKE_SUB_PATH },
    tree: new FakeFileTree(),
    requestMethods: [],
    isPasswordRevoked: false,
    interceptRequest: (_request, _response, next) => next(),
    stop: () => server.stop(),
  };
  app.use(FAKE_SUB_PATH, createRouter(nextcloud));
  return nextcloud;
}
