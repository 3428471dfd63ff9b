import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildSchoolFreeDay } from '@/test/calendarBuilders';
import { pressButton, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

async function renderHolidays(deviceOptions = {}) {
  const device = createTestDevice(deviceOptions);
  const putSchoolFreeDay = (overrides) => device.server.putRecord('schoolFreeDays', buildSchoolFreeDay(overrides));
  device.server.stubRoute('POST', '/school-free-days', ({ body }) => putSchoolFreeDay(body));
  device.server.stubRoute('DELETE', '/school-free-days/{id}', (_request, id) =>
    putSchoolFreeDay({ id, deleted: true }),
  );
  putSchoolFreeDay();
  await renderApp(device, '/holidays');
}

it('counts down to the next holidays under More', async () => {
  await renderApp(createTestDevice(), '/more');

  expect(await screen.findByRole('button', { name: 'Holidays, Easter holidays in 73 days' })).toBeOnTheScreen();
});

it('names the first school day during the holidays', async () => {
  await renderHolidays({ now: '2027-03-30T11:00:00' });

  expect(await screen.findByText('First day of school: Monday, 5 April')).toBeOnTheScreen();
});

it('says where the holiday data ends', async () => {
  await renderHolidays();

  expect(await screen.findByText('Ranzen has no holiday dates after Fri, 30 Apr 2027.')).toBeOnTheScreen();
});

it('opens holidays in the Calendar', async () => {
  await renderHolidays();

  await pressButton(/^Easter holidays/);

  expect(await screen.findByRole('radio', { name: 'Monday, 22 March, Easter holidays' })).toBeChecked();
});

it('loads the holidays on a retry', async () => {
  const device = createTestDevice();
  const removeStub = device.server.stubRoute('GET', '/classes/{classId}/school-days', () =>
    buildErrorResponse(500, 'internal'),
  );
  await renderApp(device, '/holidays');
  await screen.findByText('That did not work');
  removeStub();

  await pressButton('Try again');

  expect(await screen.findByText('50 more school days until then.')).toBeOnTheScreen();
});

describe('a school-free day', () => {
  it('joins the list when an admin adds it', async () => {
    await renderHolidays();

    await pressButton('Add a school-free day');
    await pressButton('Bridge day');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Delete: Bridge day' })).toBeOnTheScreen();
  });

  it('leaves the list when an admin deletes it', async () => {
    await renderHolidays();

    await pressButton('Delete: Carnival');

    expect(screen.queryByText('Carnival')).toBeNull();
  });

  it('comes back with Undo', async () => {
    await renderHolidays();

    await pressButton('Delete: Carnival');
    await pressButton('Undo');

    expect(await screen.findByText('Mon, 8 Feb · no school')).toBeOnTheScreen();
  });

  it('is read-only for a member', async () => {
    await renderHolidays({ role: 'member' });
    await screen.findByText('Carnival');

    expect(screen.queryByRole('button', { name: /^(Add|Delete)/ })).toBeNull();
  });
});
