import { randomUUID } from 'node:crypto';
import { userCollection } from '../auth/collections.ts';
import { classCollection } from '../classes/collections.ts';
import { ROLES } from '../classes/roles.ts';
import type { UserContext } from '../dependencies.ts';
import { consumeAttempt } from '../rateLimits/rateLimits.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';
import { PHRASES } from './phrases.ts';

const MAX_TEST_NOTIFICATIONS = 20;

export async function sendTestNotification(context: UserContext, classId: string): Promise<void> {
  const { db, userId, pushGateway } = context;
  await consumeAttempt(db, { key: `test-notification:${userId}`, maxAttempts: MAX_TEST_NOTIFICATIONS });
  await runWrite(context, [classId, userId], async (write) => {
    requireRole(await loadAccess(write.tx, userId), classId, ROLES);
    const { locale } = await getRow(write.tx, userCollection, userId);
    const { name } = await getRow(write.tx, classCollection, classId);
    await pushGateway.send(userId, name, PHRASES[locale].test, {
      write,
      classId,
      kind: 'test',
      topicId: userId,
      deduplicationKey: randomUUID(),
      targetType: 'settings',
      targetId: null,
    });
  });
}
