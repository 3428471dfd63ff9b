import { once } from 'node:events';
import { createServer } from 'node:net';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DEV_CONFIG } from '../../../dev/devConfig.ts';
import { renderMonitorDay } from '../../../dev/fakeFeed.ts';
import { PLAN_FIXTURE_DIRECTORY, startTestFeedServer } from '../../../test/testFeeds.ts';
import { encryptSecret } from '../../crypto/secrets.ts';
import { createOutboundClient } from '../../outbound/outboundClient.ts';
import { listEntryLinks } from './entryLinks.ts';
import { fetchFeed } from './fetchFeed.ts';

const MONDAY_PAGE = renderMonitorDay('2027-01-11', ['7b|1|M'], 'Klasse|Stunde|Fach');
const LOGIN = { username: 'schule', encryptedPassword: encryptSecret('geheim', DEV_CONFIG.ENCRYPTION_KEY) };

function fetchTestFeed(url, { login, ...dependencyOverrides } = {}) {
  const dependencies = {
    config: DEV_CONFIG,
    clock: { now: () => new Date('2027-01-08T10:00:00Z') },
    outboundClient: createOutboundClient(['127.0.0.1']),
    ...dependencyOverrides,
  };
  const source = { url, username: null, encryptedPassword: null, ...login };
  return fetchFeed(dependencies, { source, classNames: ['7b'] });
}

function startSite(pagesByPath) {
  return startTestFeedServer(({ path }, response) =>
    pagesByPath[path] ? response.send(pagesByPath[path]) : response.sendStatus(404),
  );
}

function renderDaVinciPage(heading) {
  return `<h1 class="list-table-caption">${heading}</h1>
    <table><tr><th>Datum<th>Klasse<th>Pos<th>Art<tr><td>11.01.2027<td>7b<td>1<td>Frei</table>`;
}

describe('dated file names on Friday, 2027-01-08', () => {
  it.each([
    ['/vdaten/VplanKl20260901.xml', '/vdaten/VplanKl20270111.xml'],
    ['/mobdaten/PlanKl20260901.xml', '/mobdaten/PlanKl20270108.xml'],
    ['/mobdaten/Klassen.xml', '/mobdaten/PlanKl20270115.xml'],
    ['/10000000/mobil/', '/10000000/mobil/mobdaten/PlanKl20270111.xml'],
    ['/10000000/vplan/vplan.html', '/10000000/vplan/vdaten/VplanKl20270111.xml'],
    ['/w/36/w00000.htm', '/w/02/w00000.htm'],
    ['/36/w/w00012.htm', '/01/w/w00012.htm'],
  ])('expands %s to %s', (path, expectedPath) => {
    expect(listEntryLinks(`https://school.example${path}`, '2027-01-08')).toContainEqual({
      href: `https://school.example${expectedPath}`,
      role: 'datedFile',
    });
  });

  it('reads the days that exist', async () => {
    const site = await startTestFeedServer(express.static(PLAN_FIXTURE_DIRECTORY));
    const clock = { now: () => new Date('2027-02-22T10:00:00Z') };

    const { plan } = await fetchTestFeed(`${site.url}/VplanKl20260901.xml`, { clock });

    expect(plan.dates).toEqual(['2027-02-24']);
  });

  it('fails if no day exists', async () => {
    const site = await startTestFeedServer((_request, response) => response.sendStatus(300));

    await expect(fetchTestFeed(`${site.url}/PlanKl20260901.xml`)).rejects.toMatchObject({ code: 'feed_not_found' });
  });
});

describe('following links', () => {
  it('finds the weeks of Untis Info through its navigation frame', async () => {
    const site = await startSite({
      '/': '<frameset><frame src="frames/navbar.htm"><frame src="welcome.htm"></frameset>',
      '/frames/navbar.htm': '<select name="week"><option value="02">11.1.2027</option></select>',
      '/02/w/w00000.htm': '<b>11.1. Montag</b><table class="subst"><tr><td>Keine Vertretungen</table>',
    });

    expect((await fetchTestFeed(`${site.url}/`)).plan.dates).toEqual(['2027-01-11']);
  });

  it.each([
    '<ul class="day-index"><li><a href="day.html">11.01.2027</a></ul>',
    `<ul class="month"><li><input onClick="window.location.href='day.html'"></ul>`,
  ])('follows the DaVinci index %s', async (indexPage) => {
    const site = await startSite({ '/': indexPage, '/day.html': renderDaVinciPage('Montag 11.01.2027') });

    expect((await fetchTestFeed(`${site.url}/`)).plan.entries).toHaveLength(1);
  });

  it("requests only the own class's page of a DaVinci class index", async () => {
    const site = await startSite({
      '/': '<ul class="classes"><li><a href="a.html">07a</a><li><a href="b.html">07b</a></ul>',
      '/b.html': renderDaVinciPage('07b'),
    });

    await fetchTestFeed(`${site.url}/`);

    expect(site.requests.map(({ path }) => path)).toEqual(['/', '/b.html']);
  });

  it('fails if a later page is no plan', async () => {
    const site = await startSite({
      '/subst_001.htm': `<meta http-equiv="Refresh" content="8; URL=subst_002.htm">${MONDAY_PAGE}`,
      '/subst_002.htm': '<p>Wartungsarbeiten</p>',
    });

    await expect(fetchTestFeed(`${site.url}/subst_001.htm`)).rejects.toMatchObject({ code: 'plan_unrecognized' });
  });

  it.each([
    ['a frame', (url) => `<iframe src="${url}"></iframe>`],
    ['a redirect', (url) => (_request, response) => response.redirect(url)],
  ])('keeps the login from another origin behind %s', async (_link, buildResponse) => {
    const otherSite = await startTestFeedServer(MONDAY_PAGE);
    const site = await startTestFeedServer(buildResponse(`${otherSite.url}/subst_001.htm`));

    await fetchTestFeed(`${site.url}/`, { login: LOGIN });

    expect(otherSite.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });

  it('stops when the pages take 60 s in all', async () => {
    const site = await startTestFeedServer('<frameset><frame src="f1/subst_001.htm"></frameset>');
    const clock = { now: () => new Date(site.requests.length * 30_000) };

    await expect(fetchTestFeed(`${site.url}/`, { clock })).rejects.toMatchObject({ code: 'feed_timeout' });
  });
});

it.each([
  ['http', 'feed_invalid_url'],
  ['https', 'feed_unreachable'],
])("rejects the test's own loopback server over %s with the production client", async (protocol, code) => {
  let connectionCount = 0;
  const site = createServer((socket) => {
    connectionCount++;
    socket.destroy();
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void site.close());
  await once(site, 'listening');

  const result = fetchTestFeed(`${protocol}://127.0.0.1:${site.address().port}/`, {
    outboundClient: createOutboundClient(),
  });

  await expect(result).rejects.toMatchObject({ code });
  expect(connectionCount).toBe(0);
});
