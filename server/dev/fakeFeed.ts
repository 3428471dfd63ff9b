import type { RequestListener } from 'node:http';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { de } from 'date-fns/locale/de';
import { parseISO } from 'date-fns/parseISO';
import express from 'express';
import type { OutboundClient } from '../src/outbound/outboundClient.ts';
import type { Clock } from '../src/time/clock.ts';
import { addPlainDays, getSchoolDate } from '../src/time/plainDate.ts';
import { startLoopbackServer } from './loopbackServer.ts';
import { buildDemoCalendar } from './seed/demoCalendar.ts';

const DEMO_FEED_ORIGIN = 'https://stadtwald.example';
const DEMO_FEED_PATH = '/vertretung/subst_001.htm';
const PUBLISHED_DAY_COUNT = 5;

export const DEMO_FEED_URL = DEMO_FEED_ORIGIN + DEMO_FEED_PATH;

const HEADER = 'Klasse(n)|Stunde|Vertreter|Fach|Raum|(Lehrer)|(Fach)|(Raum)|Art|Text';

/** The same changes recur every week, and fit the demo class's timetable. Starts with Monday. */
const ROWS_BY_WEEKDAY = [
  [
    '06A|2|Roth|D|A 012|Lindner|D|A 012|Vertretung|',
    '07B|3|Jäger|E|B 12|Jäger|E|A 104|Raum-Vtr.|Hörverstehen im Sprachraum',
    '07B|5 - 6|---|---|---|Wemmer|SP|Halle|Entfall|Halle gesperrt',
  ],
  ['09C|1 - 2|---|---|---|Krause|PH|N 5|Entfall|'],
  ['07A, 07B|7|Falk|M-FÖ|A 104|||||Förderstunde vor der Arbeit', 'Q1|3 - 4|+|GE-LK1|B 3|Yilmaz|GE-LK1|B 3|EVA|'],
  ['07B|2|Roth|EK|A 104|Petersen|EK|A 104|Vertretung|Atlas mitbringen', '08A|6|---|---|---|Petersen|EK|B 7|Entfall|'],
  ['05B|4|Vogel|MU|Aula|Vogel|MU|M 2|Raum-Vtr.|'],
];

function renderRow(row: string, cellTag: 'th' | 'td'): string {
  const cells = row.split('|').map((cell) => `<${cellTag}>${cell}</${cellTag}>`);
  return `<tr>${cells.join('')}</tr>`;
}

/** Renders one day of an Untis monitor. Each of `rows` lists its cells, separated by `|`. */
export function renderMonitorDay(date: string, rows: string[], header = HEADER): string {
  const title = format(parseISO(date), 'd.M.yyyy EEEE', { locale: de });
  const body = rows.map((row) => renderRow(row, 'td')).join('\n');
  return `<div class="mon_title">${title}</div>\n<table class="mon_list">${renderRow(header, 'th')}\n${body}</table>`;
}

function createFeedListener(clock: Clock): RequestListener {
  return express().get(DEMO_FEED_PATH, (_request, response) => {
    const yesterday = addPlainDays(getSchoolDate(clock.now()), -1);
    const days = buildDemoCalendar(yesterday)
      .upcomingDates.slice(0, PUBLISHED_DAY_COUNT)
      .map((date) => renderMonitorDay(date, ROWS_BY_WEEKDAY[getISODay(parseISO(date)) - 1] ?? []));
    response.send(`<html><body>${days.join('\n')}</body></html>`);
  });
}

/** Answers requests to the demo school's invented host from a loopback server, and passes all others on. */
export function addFakeFeed(outboundClient: OutboundClient, clock: Clock): OutboundClient {
  const listener = createFeedListener(clock);
  return {
    ...outboundClient,
    async sendRequest(request) {
      const url = URL.parse(request.url);
      if (url?.origin !== DEMO_FEED_ORIGIN) {
        return outboundClient.sendRequest(request);
      }
      // One server per request, so that the stored feed URL needs no fixed port.
      const server = await startLoopbackServer(listener);
      try {
        const response = await outboundClient.sendRequest({ ...request, url: server.url + url.pathname });
        return { ...response, url: request.url };
      } finally {
        await server.stop();
      }
    },
  };
}
