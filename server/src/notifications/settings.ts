import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { selectRowsById } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { settingsCollection } from './collections.ts';
import type { NotificationSettings, SettingValues } from './schemas.ts';
import { pendingNotifications } from './tables.ts';

export const DEFAULT_SETTINGS: SettingValues = {
  reminder: true,
  letter: true,
  lessonChange: true,
  exam: true,
  homework: false,
  chat: false,
  quietHours: true,
};

export async function loadSettings(db: Queryable, userId: string): Promise<SettingValues> {
  const [settings] = await selectRowsById(db, settingsCollection, userId, [userId]);
  return settings ?? DEFAULT_SETTINGS;
}

export function updateSettings(context: UserContext, patch: Partial<SettingValues>): Promise<NotificationSettings> {
  const { userId } = context;
  return writeRecord(context, settingsCollection, [userId], async (write) => {
    if (patch.quietHours === false) {
      await write.tx
        .update(pendingNotifications)
        .set({ deliverAt: write.now })
        .where(eq(pendingNotifications.userId, userId));
    }
    const settings = await loadSettings(write.tx, userId);
    return write.upsert(settingsCollection, { ...settings, ...patch, id: userId, scopeId: userId });
  });
}
