import { getTableName } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/seed/demoClass.ts';
import { seedDemoClass } from '../../dev/seed/seedDemoClass.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges } from '../../test/testSync.ts';
import { createTestTask } from '../../test/testTasks.ts';
import { createApiAgent } from '../../test/testUsers.ts';

const server = await startTestServer();
const { db, registry } = server.dependencies;
// The demo class has records of every feature.
await seedDemoClass(server.dependencies);

const selectValues = async (statement, values) =>
  (await db.$client.query({ text: statement, values, rowMode: 'array' })).rows.flat();

async function signInToDemoClass(email) {
  const { body } = await server.anonymous.post('/auth/sign-in').send({ email, password: DEMO_PASSWORD });
  return { ...body.user, api: createApiAgent(server.url, body.token) };
}

async function listTablesContaining(text) {
  const matchingNames = [];
  for (const tableName of await selectValues(`select tablename from pg_tables where schemaname = 'public'`)) {
    const statement = `select from "${tableName}" as row where strpos(row::text, $1) > 0 and to_jsonb(row)->>'deleted' is distinct from 'true'`;
    if ((await db.$client.query(statement, [text])).rowCount > 0) {
      matchingNames.push(tableName);
    }
  }
  return matchingNames;
}

it('has an export and deletion handler for every table that refers to a user', async () => {
  const referringTableNames = await selectValues(`
    select conrelid::regclass::text from pg_constraint where confrelid = 'users'::regclass
    union select table_name::text from information_schema.columns
    where table_schema = 'public' and column_name ~ '(user|author|owner|member|parent)_ids?$|_by$'`);
  const userScopedTableNames = registry.collections
    .filter(({ scopeTypes }) => scopeTypes.includes('user'))
    .map(({ table }) => getTableName(table));
  const handledTableNames = registry.userData.map(({ table }) => getTableName(table));

  expect([...referringTableNames, ...userScopedTableNames].filter((name) => !handledTableNames.includes(name))).toEqual(
    [],
  );
});

describe('the export', () => {
  it('contains only the tasks that the user created', async () => {
    const testClass = await createTestClass(server);
    await createTestTask(testClass.member, testClass, { title: 'Own' });
    await createTestTask(testClass.admin, testClass, { title: 'Private', visibility: 'private' });

    expect((await testClass.member.api.get('/me/export')).body.tasks).toMatchObject([{ title: 'Own' }]);
  });

  it("contains no other person's e-mail address", async () => {
    const { admin } = await createTestClass(server);

    expect((await admin.api.get('/me/export')).text.match(/[\w-]+@example\.org/g)).toEqual([admin.email]);
  });

  it('contains no secret', async () => {
    const { api } = await signInToDemoClass('mia@example.org');

    expect((await api.get('/me/export').expect(200)).text).not.toMatch(/"\w*(password|token|secret|inviteCode)\w*":/i);
  });
});

describe('deleting an account', () => {
  it('requires the password', async () => {
    const { member } = await createTestClass(server);

    expect((await member.api.delete('/me').send({ password: 'wrong' })).body.code).toBe('wrong_password');
  });

  it('ends its sessions', async () => {
    const { member } = await createTestClass(server);

    await member.api.delete('/me').send({ password: member.password });

    expect((await member.api.get('/me/changes')).status).toBe(401);
  });

  it("anonymizes authorship in a classmate's next pull", async () => {
    const testClass = await createTestClass(server);
    const { id, admin, member } = testClass;
    await createTestTask(member, testClass);
    const { cursor } = await pullClassChanges(admin, id);

    await member.api.delete('/me').send({ password: member.password });

    expect(await pullClassChanges(admin, id, cursor)).toMatchObject({
      tasks: [{ title: 'p. 42', createdBy: null, updatedBy: null }],
      members: [{ displayName: '' }],
    });
  });

  it.each(Object.keys(DEMO_LOGINS))("leaves the demo %s's id in no live row", async (role) => {
    const { id, api } = await signInToDemoClass(DEMO_LOGINS[role].email);

    await api.delete('/me').send({ password: DEMO_PASSWORD }).expect(204);
    await server.runEnqueuedJobs();

    expect(await listTablesContaining(id)).toEqual([]);
  });
});
