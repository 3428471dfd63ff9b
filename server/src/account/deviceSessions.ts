import { desc, eq } from 'drizzle-orm';
import { sessions } from '../auth/tables.ts';
import type { Queryable } from '../database/database.ts';
import type { DeviceSession } from './schemas.ts';

/** The current session comes first, then the most recently used. */
export async function listDeviceSessions(
  db: Queryable,
  userId: string,
  currentSessionId?: string,
): Promise<DeviceSession[]> {
  const rows = await db.select().from(sessions).where(eq(sessions.userId, userId)).orderBy(desc(sessions.lastUsedAt));
  const deviceSessions = rows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
    id,
    deviceName,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
    current: id === currentSessionId,
  }));
  return deviceSessions.sort((first, second) => Number(second.current) - Number(first.current));
}
