import { eq } from 'drizzle-orm';
import type { RequestContext } from '../dependencies.ts';
import { loadAccess } from '../sync/access.ts';
import type { UserDataHandler } from '../userData/handlers.ts';
import type { PushPlatform } from './schemas.ts';
import { pushDevices } from './tables.ts';

export async function registerPushDevice(
  { db, userId, sessionId }: RequestContext,
  installationId: string,
  platform: PushPlatform,
): Promise<void> {
  const { classes } = await loadAccess(db, userId);
  const device = { sessionId, userId, installationId, platform, tags: classes.map(({ classId }) => classId) };
  await db.insert(pushDevices).values(device).onConflictDoUpdate({ target: pushDevices.sessionId, set: device });
}

export const pushDeviceData: UserDataHandler = {
  table: pushDevices,
  async exportRecords(db, userId) {
    const { installationId, platform, tags } = pushDevices;
    return {
      pushDevices: await db
        .select({ installationId, platform, tags })
        .from(pushDevices)
        .where(eq(pushDevices.userId, userId)),
    };
  },
};
