import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';

const server = await startTestServer();

const ROTATION = { mode: 'everyWeek', anchorDate: '2027-01-08', anchorWeekType: 'B' };

const createFreeDay = (user, classId) =>
  user.api
    .post('/school-free-days')
    .send({ id: randomUUID(), classId, name: 'Carnival', startDate: '2027-02-08', endDate: '2027-02-08' });

async function findSchoolDay(user, classId, date) {
  const response = await user.api.get(`/classes/${classId}/school-days`);
  return response.body.schoolDays.find((schoolDay) => schoolDay.date === date);
}

it('removes a school-free day from the school days', async () => {
  const { id, admin, parent } = await createTestClass(server);

  await createFreeDay(admin, id);

  expect(await findSchoolDay(parent, id, '2027-02-08')).toBeUndefined();
});

it('restores the school day when its school-free day is deleted', async () => {
  const { id, admin } = await createTestClass(server);
  const { body: freeDay } = await createFreeDay(admin, id);

  await admin.api.delete(`/school-free-days/${freeDay.id}`);

  expect(await findSchoolDay(admin, id, '2027-02-08')).toEqual({ date: '2027-02-08', weekType: null });
});

it('does not let a member add a school-free day', async () => {
  const { id, member } = await createTestClass(server);

  expect((await createFreeDay(member, id)).status).toBe(403);
});

it("labels school days with the class's week rotation", async () => {
  const { id, admin, member } = await createTestClass(server);

  await admin.api.put(`/classes/${id}/week-rotation`).send(ROTATION);

  expect((await findSchoolDay(member, id, '2027-01-11')).weekType).toBe('A');
});

it('does not let a member set the week rotation', async () => {
  const { id, member } = await createTestClass(server);

  expect((await member.api.put(`/classes/${id}/week-rotation`).send(ROTATION)).status).toBe(403);
});

it('names a public holiday in both languages', async () => {
  const response = await server.anonymous.get('/holidays').query({ federalState: 'DE-HE' });

  expect(response.body.holidays.find(({ startDate }) => startDate === '2027-05-17')).toMatchObject({
    name: 'Pfingstmontag',
    englishName: 'Whit Monday',
  });
});
