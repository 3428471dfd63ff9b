import { desc, eq } from 'drizzle-orm';
import { sessions } from '../auth/tables.ts';
import type { Queryable } from '../database/database.ts';
import type { DeviceSession } from './schemas.ts';

export async function listDeviceSessions(
  db: Queryable,
  userId: string,
  currentSessionId?: string,
): Promise<DeviceSession[]> {
  const rows = await db.select().from(sessions).where(eq(sessions.userId, userId)).orderBy(desc(sessions.lastUsedAt));
  return rows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
    id,
    deviceName,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
    current: id === currentSessionId,
  }));
}
