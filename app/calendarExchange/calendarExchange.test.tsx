import { screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { buildPickedFile } from '@/dev/fakes/fakeFileService';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

describe('the subscription', () => {
  const PATH = '/classes/{classId}/calendar-subscription';
  const SUBSCRIPTION = {
    icsUrl: 'https://api.example.org/calendar-feeds/secret/ranzen.ics',
    caldav: { url: 'https://api.example.org/caldav/', username: 'ranzen-7b00', password: 'secret' },
  };

  async function renderSubscription(initialSubscription, role = 'member') {
    const device = createTestDevice({ role });
    let subscription = initialSubscription;
    device.server.stubRoute('GET', PATH, () => ({ subscription }));
    device.server.stubRoute('PUT', PATH, () => (subscription = SUBSCRIPTION));
    device.server.stubRoute('DELETE', PATH, () => void (subscription = null));
    await renderApp(device, '/calendar/connect');
    return device;
  }

  it('copies a newly created URL', async () => {
    const { sharedTexts } = await renderSubscription(null);
    await pressButton('Create my address');

    await pressButton('Copy address');

    expect(sharedTexts).toEqual([SUBSCRIPTION.icsUrl]);
  });

  it('opens the URL with the webcal scheme', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderSubscription(SUBSCRIPTION);

    await pressButton('Open in calendar');

    expect(openUrl).toHaveBeenCalledWith('webcal://api.example.org/calendar-feeds/secret/ranzen.ics');
  });

  it('points to the steps if no app opens the URL', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
    await renderSubscription(SUBSCRIPTION);

    await pressButton('Open in calendar');

    expect(await screen.findByText(/Follow the steps below/)).toBeOnTheScreen();
  });

  it('offers a new URL after revoking', async () => {
    await renderSubscription(SUBSCRIPTION);

    await pressButton('Revoke address');
    await pressButton('Revoke');

    expect(await screen.findByRole('button', { name: 'Create my address' })).toBeOnTheScreen();
  });

  it('offers a parent no import', async () => {
    await renderSubscription(SUBSCRIPTION, 'parent');
    await screen.findByText('Your secret address');

    expect(screen.queryByRole('button', { name: 'Import events' })).toBeNull();
  });
});

describe('the import', () => {
  const PATH = '/classes/{classId}/calendar-imports';
  const RESULT = {
    importId: 'import-1',
    calendarName: 'School',
    createdCount: 1,
    updatedCount: 0,
    removedCount: 0,
    unchangedCount: 2,
    invalidEventCount: 0,
    outOfRangeSeriesCount: 0,
    preview: [],
  };

  async function renderImport(respond = () => RESULT) {
    const device = createTestDevice();
    device.server.stubRoute('GET', PATH, () => ({ imports: [] }));
    device.server.stubRoute('POST', PATH, respond);
    await renderApp(device, '/calendar/connect');
    await pressButton('Import events');
    return device;
  }

  async function previewUrl() {
    await fillField('Address', 'webcal://school.example/a.ics');
    await pressButton('Show preview');
  }

  it('counts the changes in the preview', async () => {
    await renderImport();

    await previewUrl();

    expect(await screen.findByText('1 new · 2 already there')).toBeOnTheScreen();
  });

  it('stores the events only for the confirmed audience', async () => {
    const { server } = await renderImport();
    await previewUrl();
    await pressControl('radio', 'Only me');

    await pressButton('Import 1 event');

    const storingRequests = server.requests.filter(({ query }) => query.get('dryRun') === 'false');
    expect(storingRequests.map(({ query }) => query.get('visibility'))).toEqual(['private']);
  });

  it('keeps the typed URL after a failure', async () => {
    await renderImport(() => buildErrorResponse(422, 'ics_url_unreachable'));
    await previewUrl();
    await screen.findByText(/^No calendar could be fetched/);

    await pressButton('Back');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('webcal://school.example/a.ics');
  });

  it('opens the Calendar after the import', async () => {
    await renderImport();
    await previewUrl();

    await pressButton('Import 1 event');

    expect(await screen.findByRole('button', { name: 'Next month' })).toBeOnTheScreen();
  });

  it("returns from the preview to the source on the system's back action", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderImport();
    await previewUrl();
    const [, handleBackPress] = addBackListener.mock.lastCall;

    await actAndSettle(handleBackPress);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('webcal://school.example/a.ics');
  });

  it('offers another source instead of a retry for a calendar with too many events', async () => {
    await renderImport(() => buildErrorResponse(422, 'ics_too_many_events'));

    await previewUrl();

    expect(await screen.findByRole('button', { name: 'Choose another one' })).toBeOnTheScreen();
  });

  it('rejects a file above 5 MB before the upload', async () => {
    const { files } = await renderImport();
    files.selection = [buildPickedFile({ sizeBytes: 5 * 1024 * 1024 + 1 })];

    await pressButton(/^Choose an ICS file/);

    expect(screen.getByText('A calendar file can have at most 5 MB.')).toBeOnTheScreen();
  });
});
