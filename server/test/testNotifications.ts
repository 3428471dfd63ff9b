import { createRecordingPushGateway, type RecordingPushGateway } from '../dev/recordingPushGateway.ts';
import { syncPushGateway } from '../src/notifications/pushGateway.ts';
import { startTestServer, type TestServer } from './testServer.ts';
import type { TestUser } from './testUsers.ts';

export const NIGHT = '2027-01-08T22:00:00+01:00';
export const NEXT_MORNING = '2027-01-09T06:00:00+01:00';

interface NotificationTestServer {
  server: TestServer;
  pushGateway: RecordingPushGateway;
  /** Runs the delivery sweep, and returns every text that `user` has received so far. */
  deliverTexts: (user: TestUser) => Promise<string[]>;
}

export async function startNotificationTestServer(): Promise<NotificationTestServer> {
  const pushGateway = createRecordingPushGateway(syncPushGateway);
  const server = await startTestServer({ pushGateway });

  async function deliverTexts(user: TestUser): Promise<string[]> {
    await server.runPeriodicWork('deliver-notifications');
    return pushGateway.listTexts(user.id);
  }

  return { server, pushGateway, deliverTexts };
}
