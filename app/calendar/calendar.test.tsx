import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildSyncedFields, buildTask, SCHOOL_ID, USER_ID } from '@/test/builders';
import { buildEvent, buildInstant } from '@/test/calendarBuilders';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

const EVENT = buildEvent({ id: 'event-1' });
const FOREIGN_EVENT = buildEvent({ id: 'event-2', visibility: 'school', scopeId: SCHOOL_ID, classId: 'class-5a' });

async function renderWithEvents(path, events = [], deviceOptions = {}) {
  const device = createTestDevice(deviceOptions);
  device.server.putRecord('linkedClasses', { ...buildSyncedFields(SCHOOL_ID, 'class-5a'), name: '5a' });
  events.forEach((event) => device.server.putRecord('events', event));
  await renderApp(device, path);
  return device;
}

describe('the month view', () => {
  it("lists the selected day's events with their times", async () => {
    await renderWithEvents('/calendar', [{ ...EVENT, location: 'Hall' }]);

    await pressControl('radio', 'Monday, 11 January, Book fair');

    expect(screen.getByRole('button', { name: 'Book fair, 9:30 – 13:00 · Hall' })).toBeOnTheScreen();
  });

  it('marks a new exam on its day', async () => {
    const { server } = await renderWithEvents('/calendar');

    await actAndSettle(() => server.putRecord('tasks', buildTask({ type: 'exam', title: 'Fractions' })));

    expect(await screen.findByRole('radio', { name: 'Monday, 11 January, Maths · Fractions' })).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-11', 'from 9:30 · until Wed, 13 Jan'],
    ['2027-01-12', 'until Wed, 13 Jan'],
    ['2027-01-13', 'until 15:00'],
  ])('describes a trip on %s as "%s"', async (date, expectedText) => {
    await renderWithEvents(`/calendar?date=${date}`, [{ ...EVENT, end: buildInstant('2027-01-13T15:00') }]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('lists the holidays of the selected day', async () => {
    await renderWithEvents('/calendar?date=2027-03-24');

    expect(await screen.findByText('22 Mar – 3 Apr · 13 days')).toBeOnTheScreen();
  });

  it('pages to the next month', async () => {
    await renderWithEvents('/calendar');

    await pressButton('Next month');

    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  });

  it('selects today for an invalid date in the link', async () => {
    await renderWithEvents('/calendar?date=2027-02-30');

    expect(await screen.findByRole('radio', { name: 'Friday, 8 January' })).toBeChecked();
  });

  it('says so past the end of the holiday data', async () => {
    await renderWithEvents('/calendar?date=2031-01-08');

    expect(await screen.findByText('There are no holiday dates for this day.')).toBeOnTheScreen();
  });

  it('gives a parent no way to add an event', async () => {
    await renderWithEvents('/calendar', [], { role: 'parent' });
    await screen.findByText('Nothing planned');

    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  });
});

describe('a school-wide event of another class', () => {
  it('names that class on the Overview', async () => {
    await renderWithEvents('/', [FOREIGN_EVENT]);

    expect(await screen.findByText('9:30 – 13:00 · Whole school, from 5a')).toBeOnTheScreen();
  });

  it('is read-only even for an admin', async () => {
    await renderWithEvents('/events/event-2', [FOREIGN_EVENT]);
    await screen.findByText(/^Only the admins of the class/);

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});

describe('a new event', () => {
  it('is saved with plain dates when it lasts all day', async () => {
    const { server } = await renderWithEvents('/events/new?date=2027-01-21');

    await fillField('Title', 'Sports day');
    await pressControl('switch', 'All day');
    await pressButton('Save');

    expect(server.listRecords('events')).toMatchObject([{ allDay: true, start: '2027-01-21', end: '2027-01-22' }]);
  });

  it('goes into the user\'s scope with "Only me"', async () => {
    const { server } = await renderWithEvents('/events/new');

    await fillField('Title', 'Dentist');
    await pressControl('radio', 'Only me');
    await pressButton('Save');

    expect(server.listRecords('events')).toMatchObject([{ scopeId: USER_ID }]);
  });

  it('cannot be made school-wide by a member', async () => {
    await renderWithEvents('/events/new', [], { role: 'member' });
    await screen.findByRole('radio', { name: 'Only me' });

    expect(screen.queryByRole('radio', { name: 'Whole school' })).toBeNull();
  });

  it('keeps its text when saving fails offline', async () => {
    const { server } = await renderWithEvents('/events/new');
    await fillField('Title', 'Sports day');
    await actAndSettle(() => server.setReachable(false));

    await pressButton('Save');
    await screen.findByText('Saving an event needs a connection.');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sports day');
  });

  it('keeps text that was typed after a lost response', async () => {
    const { server } = await renderWithEvents('/events/new');
    server.stubRoute('POST', '/events', ({ body }) =>
      server.putRecord('events', buildEvent({ ...body, title: 'First attempt' })),
    );

    await fillField('Title', 'Second attempt');
    await pressButton('Save');

    expect(server.listRecords('events')).toMatchObject([{ title: 'Second attempt' }]);
  });

  it('gets a new idempotency key when a retry makes it private', async () => {
    const { server } = await renderWithEvents('/events/new');
    server.stubRoute('POST', '/events', () => buildErrorResponse(504, 'timeout'));
    await fillField('Title', 'Dentist');
    await pressButton('Save');

    await pressControl('radio', 'Only me');
    await pressButton('Save');

    const keys = server.requests.filter(({ path }) => path === '/events').map(({ idempotencyKey }) => idempotencyKey);
    expect(new Set(keys).size).toBe(2);
  });
});

describe('an edit after a change by a classmate', () => {
  async function saveAfterChange(change) {
    const { server } = await renderWithEvents('/events/event-1/edit', [EVENT]);
    await fillField('Location', 'Hall');
    await actAndSettle(() => server.putRecord('events', { ...EVENT, ...change, version: 2 }));
    await pressButton('Save');
    return server;
  }

  it('gets the conflict message', async () => {
    await saveAfterChange({ title: 'Book sale' });

    expect(await screen.findByText('Changed by someone else')).toBeOnTheScreen();
  });

  it('reapplies only the changed fields', async () => {
    const server = await saveAfterChange({ title: 'Book sale' });

    await pressButton('Apply my change');

    expect(server.listRecords('events')).toMatchObject([{ title: 'Book sale', location: 'Hall' }]);
  });

  it('restores a deleted event when it is reapplied', async () => {
    const server = await saveAfterChange({ deleted: true });

    await pressButton('Apply my change');

    expect(server.listRecords('events')).toMatchObject([{ deleted: false, location: 'Hall' }]);
  });

  it('closes the editor when the change was the same', async () => {
    await saveAfterChange({ location: 'Hall' });

    expect(screen.queryByRole('heading', { name: 'Edit event' })).toBeNull();
  });
});

describe('a deleted event', () => {
  it('comes back with Undo', async () => {
    const { server } = await renderWithEvents('/events/event-1', [EVENT]);

    await pressButton('Delete');
    await pressButton('Undo');

    expect(server.listRecords('events')).toMatchObject([{ deleted: false, version: 3 }]);
  });

  it('comes back from Recently deleted', async () => {
    const tombstone = { ...EVENT, deleted: true, updatedAt: '2027-01-07T10:00:00.000Z' };
    const { server } = await renderWithEvents('/recently-deleted', [tombstone], { role: 'member' });

    await pressButton('Restore: Book fair');

    expect(server.listRecords('events')).toMatchObject([{ deleted: false }]);
  });

  it('says so on its open detail screen', async () => {
    const { server } = await renderWithEvents('/events/event-1', [EVENT]);

    await actAndSettle(() => server.putRecord('events', { ...EVENT, deleted: true, version: 2 }));

    expect(await screen.findByText('This event was deleted')).toBeOnTheScreen();
  });
});
