import { createDAVClient } from 'tsdav';
import { describe, expect, it } from 'vitest';
import { createTestSubscription } from '../../../test/testCalendars.ts';
import { createTestClass } from '../../../test/testClasses.ts';
import { createTestEvent } from '../../../test/testEvents.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();

async function createCalendarWithEvent(eventOverrides) {
  const testClass = await createTestClass(server);
  const event = await createTestEvent(testClass.admin, testClass.id, eventOverrides);
  const subscription = await createTestSubscription(server, testClass.parent, testClass.id);
  const calendarPath = `/caldav/calendars/${testClass.id}/`;
  return { ...testClass, ...subscription, event, calendarPath, eventPath: `${calendarPath}${event.id}.ics` };
}

const calendar = await createCalendarWithEvent();

describe('tsdav', () => {
  async function connectClient({ username, password }) {
    const options = { serverUrl: server.url, authMethod: 'Basic', defaultAccountType: 'caldav' };
    const client = await createDAVClient({ ...options, credentials: { username, password } });
    const calendars = await client.fetchCalendars();
    const fetchData = async () =>
      (await client.fetchCalendarObjects({ calendar: calendars[0] })).map(({ data }) => data).join();
    return { client, calendars, fetchData };
  }

  it("discovers the calendar from the server's origin", async () => {
    expect((await connectClient(calendar)).calendars).toMatchObject([
      { displayName: 'Ranzen 7b', components: ['VEVENT'] },
    ]);
  });

  it('sees a created event', async () => {
    const testCalendar = await createCalendarWithEvent();
    const { fetchData } = await connectClient(testCalendar);

    await createTestEvent(testCalendar.admin, testCalendar.id, { title: 'Tom & Jörg <3\u0007' });

    expect(await fetchData()).toMatch(/^SUMMARY:Tom & Jörg <3$/m);
  });

  it('sees a changed event', async () => {
    const { admin, event, ...login } = await createCalendarWithEvent();
    const { fetchData } = await connectClient(login);

    await admin.api.patch(`/events/${event.id}`).send({ version: 1, title: 'Comic fair' });

    expect(await fetchData()).toContain('SUMMARY:Comic fair');
  });

  it('no longer sees a deleted event', async () => {
    const { admin, event, ...login } = await createCalendarWithEvent();
    const { fetchData } = await connectClient(login);
    const dataBefore = await fetchData();

    await admin.api.delete(`/events/${event.id}`).query({ version: 1 });

    expect([dataBefore, await fetchData()].map((data) => data.includes('Book fair'))).toEqual([true, false]);
  });

  it('learns of a deletion from the ctag', async () => {
    const { admin, event, ...login } = await createCalendarWithEvent();
    const { client, calendars } = await connectClient(login);

    await admin.api.delete(`/events/${event.id}`).query({ version: 1 });

    expect((await client.isCollectionDirty({ collection: calendars[0] })).isDirty).toBe(true);
  });
});

describe('access', () => {
  it('challenges a revoked password', async () => {
    const { id, parent, sendDavRequest } = await createCalendarWithEvent();
    await parent.api.delete(`/classes/${id}/calendar-subscription`);

    const response = await sendDavRequest('propfind', '/caldav/').expect(401);

    expect(response.headers['www-authenticate']).toMatch(/^Basic /);
  });

  it("answers the path of another class's event with 404", async () => {
    const { eventPath } = await createCalendarWithEvent();

    expect((await calendar.sendDavRequest('get', eventPath)).status).toBe(404);
  });

  it.each(['put', 'delete'])('answers %s with 403', async (method) => {
    expect((await calendar.sendDavRequest(method, calendar.eventPath)).status).toBe(403);
  });

  it('rejects each property of a PROPPATCH', async () => {
    const body =
      '<propertyupdate xmlns="DAV:"><set><prop><displayname>Mine</displayname></prop></set></propertyupdate>';

    const response = await calendar.sendDavRequest('proppatch', calendar.calendarPath).send(body).expect(207);

    expect(response.text).toContain('<d:displayname/></d:prop><d:status>HTTP/1.1 403 Forbidden');
  });
});

describe('properties', () => {
  function findProperties(path, properties) {
    const body = `<x:propfind xmlns:x="DAV:"><x:prop>${properties}</x:prop></x:propfind>`;
    return calendar.sendDavRequest('propfind', path).set('Depth', '0').send(body);
  }

  it('announces calendar access in OPTIONS', async () => {
    expect((await server.anonymous.options('/caldav/calendars/')).headers.dav).toBe('1, calendar-access');
  });

  it('grants only the read privilege', async () => {
    const response = await findProperties(calendar.calendarPath, '<x:current-user-privilege-set/>');

    expect(response.text).toContain('-set><d:privilege><d:read/></d:privilege></d:current-user-privilege-set>');
  });

  it('reports a known name in a foreign namespace as missing', async () => {
    const response = await findProperties(calendar.calendarPath, '<d:displayname xmlns:d="urn:other"/>');

    expect(response.text).toContain('<displayname xmlns="urn:other"/></d:prop><d:status>HTTP/1.1 404 Not Found');
  });

  it('lists the ETag that GET returns', async () => {
    const { etag } = (await calendar.sendDavRequest('get', calendar.eventPath)).headers;

    expect((await findProperties(calendar.eventPath, '<x:getetag/>')).text).toContain(etag.replaceAll('"', '&quot;'));
  });

  it('answers malformed XML with 400', async () => {
    expect((await findProperties(calendar.calendarPath, '<x:getetag>')).status).toBe(400);
  });
});

describe('reports', () => {
  function sendReport({ sendDavRequest, calendarPath }, name, content) {
    const namespaces = 'xmlns="urn:ietf:params:xml:ns:caldav" xmlns:D="DAV:"';
    return sendDavRequest('report', calendarPath).send(
      `<${name} ${namespaces}><D:prop><D:getetag/></D:prop>${content}</${name}>`,
    );
  }

  function queryComponents(testCalendar, name, condition = '') {
    const filter = `<comp-filter name="VCALENDAR"><comp-filter name="${name}">${condition}</comp-filter></comp-filter>`;
    return sendReport(testCalendar, 'calendar-query', `<filter>${filter}</filter>`);
  }

  it.each([
    ['start="20270121T190000Z"', true],
    ['start="20270121T193000Z"', false],
    ['end="20270121T180000Z"', false],
    ['start="00010101T000000Z" end="99991231T235959Z"', true],
  ])('matches an event from 18:00 to 19:30 against %s: %s', async (range, isExpected) => {
    const response = await queryComponents(calendar, 'VEVENT', `<time-range ${range}/>`).expect(207);

    expect(response.text.includes(calendar.eventPath)).toBe(isExpected);
  });

  it('starts an all-day event at midnight in Berlin', async () => {
    const testCalendar = await createCalendarWithEvent({ allDay: true, start: '2027-01-21', end: '2027-01-22' });

    const response = await queryComponents(testCalendar, 'VEVENT', '<time-range end="20270120T233000Z"/>');

    expect(response.text).toContain(testCalendar.eventPath);
  });

  it('finds no VTODO', async () => {
    expect((await queryComponents(calendar, 'VTODO').expect(207)).text).not.toContain('<d:response>');
  });

  it('rejects a filter that it cannot apply', async () => {
    const response = await queryComponents(calendar, 'VEVENT', '<prop-filter name="ATTENDEE"/>').expect(403);

    expect(response.text).toContain('<c:supported-filter/>');
  });

  it('reports a missing href of a multiget as 404', async () => {
    const response = await sendReport(calendar, 'calendar-multiget', '<D:href>/caldav/gone.ics</D:href>');

    expect(response.text).toContain('<d:href>/caldav/gone.ics</d:href><d:status>HTTP/1.1 404 Not Found');
  });
});
