import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { DEMO_LOGINS } from '../../dev/seed/demoClass.ts';
import { seedDemoClass } from '../../dev/seed/seedDemoClass.ts';
import { startTestServer } from '../../test/testServer.ts';
import { findUserByEmail } from '../auth/accounts.ts';
import { selectClassAccess } from '../sync/access.ts';
import { deleteClass } from './deleteClass.ts';

const server = await startTestServer();
const { db, registry } = server.dependencies;
await seedDemoClass(server.dependencies);

/** Searches every column of the rows in class and school scopes. */
async function listSharedCollectionsContaining(id) {
  const names = [];
  for (const { name, table } of registry.collections) {
    const { rows } = await db.execute(sql`select 1 from ${table} as entry
      where not deleted and scope_id not in (select id from users) and strpos(entry::text, ${id}) > 0`);
    if (rows.length > 0) {
      names.push(name);
    }
  }
  return names;
}

it('leaves no shared record of a class that used every feature', async () => {
  const admin = await findUserByEmail(db, DEMO_LOGINS.admin.email);
  const [{ classId }] = await selectClassAccess(db, [admin.id]);
  expect(await listSharedCollectionsContaining(classId)).toContain('events');

  await deleteClass({ ...server.dependencies, userId: admin.id }, classId);

  expect(await listSharedCollectionsContaining(classId)).toEqual([]);
});
