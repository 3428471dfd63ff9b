import { readFileSync } from 'node:fs';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildIcs } from '../../test/testCalendars.ts';
import samples from './fixtures/expected.json' with { type: 'json' };
import { parseCalendarFile } from './parseCalendarFile.ts';

const OPTIONS = {
  seriesRange: { startDate: samples.window.from, endDate: samples.window.to },
  maxLengths: { title: 200, description: 10_000, location: 200 },
  defaultTitle: 'Untitled',
};
const BERLIN_START = 'DTSTART;TZID=Europe/Berlin:20270324T140000';

const readSample = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const parseText = (text) => parseCalendarFile(Buffer.from(text), OPTIONS, 'user id');
const parseEvent = (...lines) => parseText(buildIcs(['UID:event', ...lines]));

async function parseSample(bytes, parseFile = parseCalendarFile) {
  const occurrences = (await parseFile(bytes, OPTIONS, 'user id')).occurrences.filter(
    ({ isCancelled }) => !isCancelled,
  );
  return {
    eventCount: new Set(occurrences.map(({ icsUid }) => icsUid)).size,
    occurrences: occurrences
      .map(({ start, end, title }) => ({ start: start.replace('.000', ''), end: end.replace('.000', ''), title }))
      .sort((first, second) => first.start.localeCompare(second.start)),
  };
}

describe('the samples', () => {
  const cases = Object.entries(samples.files).map(([name, { expected }]) => [name, expected]);

  it.each(cases.filter(([, expected]) => expected !== 'error'))(
    '%s gives its expected result',
    async (name, expected) => {
      expect(await parseSample(readSample(name))).toEqual(expected);
    },
  );

  it.each(cases.filter(([, expected]) => expected === 'error'))('%s is rejected', async (name) => {
    await expect(parseSample(readSample(name))).rejects.toThrow('File could not be read');
  });

  it.each([
    ['America/Los_Angeles', 'exchange-all-day.ics'],
    ['Pacific/Kiritimati', 'wordpress-floating-time.ics'],
  ])("the host's time zone %s does not change %s", async (timeZone, name) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => void vi.unstubAllEnvs());
    // A new instance of the module starts a new child process.
    vi.resetModules();
    const { parseCalendarFile: parseInNewProcess } = await import('./parseCalendarFile.ts');

    expect(await parseSample(readSample(name), parseInNewProcess)).toEqual(samples.files[name].expected);
  });

  it.each([
    ['a byte order mark', (text) => Buffer.from(`\ufeff${text}`)],
    ['CR CR LF line endings', (text) => Buffer.from(text.replace(/\r?\n/g, '\r\r\n'))],
    ['Latin-1 encoding', (text) => Buffer.from(text, 'latin1')],
    ['text after the calendar', (text) => Buffer.from(`${text}<!-- cached -->`)],
  ])('%s does not change the result', async (_description, convertText) => {
    const bytes = convertText(readSample('google-recurring.ics').toString());

    expect(await parseSample(bytes)).toEqual(samples.files['google-recurring.ics'].expected);
  });
});

describe('a series', () => {
  it.each([
    ['a floating time', 'DTSTART:20270324T140000', 'RRULE:FREQ=WEEKLY;COUNT=2'],
    ['an unknown TZID', 'DTSTART;TZID=Schulzeit:20270324T140000', 'RRULE:FREQ=WEEKLY;COUNT=2'],
    ['spaces in BYDAY', BERLIN_START, 'RRULE:FREQ=MONTHLY;COUNT=2;BYDAY=4WE, 5WE'],
    ['an RDATE with a TZID', BERLIN_START, 'RDATE;TZID=Europe/London:20270331T130000'],
    ['an RDATE that repeats the start', BERLIN_START, 'RDATE:20270324T130000Z,20270331T120000Z'],
  ])('with %s stays at 14:00 in Berlin across the clock change', async (_description, ...lines) => {
    const { occurrences } = await parseEvent(...lines);

    expect(occurrences.map(({ start }) => start)).toEqual(['2027-03-24T13:00:00.000Z', '2027-03-31T12:00:00.000Z']);
  });

  it('ends with the range if its rule is endless', async () => {
    const { occurrences } = await parseEvent('DTSTART;VALUE=DATE:19700101', 'RRULE:FREQ=DAILY');

    expect(occurrences).toHaveLength(181);
  });

  it('is rejected if it repeats every second', async () => {
    await expect(parseEvent(BERLIN_START, 'RRULE:FREQ=SECONDLY')).rejects.toThrow('limit of 5,000 occurrences');
  });

  it('is counted if it has no occurrence in the range', async () => {
    const calendar = await parseEvent('DTSTART:20200101T100000Z', 'RRULE:FREQ=DAILY;COUNT=3');

    expect(calendar).toMatchObject({ occurrences: [], outOfRangeSeriesCount: 1 });
  });

  it('gives one occurrence for each override if the file lacks the series itself', async () => {
    const ics = buildIcs(
      ['UID:event', 'RECURRENCE-ID:20270301T100000Z', 'DTSTART:20270302T100000Z'],
      ['UID:event', 'RECURRENCE-ID:20270308T100000Z', 'DTSTART:20270309T100000Z'],
    );

    expect((await parseText(ics)).occurrences).toHaveLength(2);
  });
});

describe('faulty content', () => {
  it.each([
    [['DTSTART:soon']],
    [['DTSTART;VALUE=DATE:20270231']],
    [['DTSTART:20270111T250000Z']],
    [['DTSTART:20270231T100000Z', 'RRULE:FREQ=WEEKLY']],
    [[]],
    [[BERLIN_START, 'RRULE:FREQ=SOMETIMES']],
  ])('counts an event with %j as invalid', async (lines) => {
    const calendar = await parseText(buildIcs(['UID:valid', BERLIN_START], ['UID:invalid', ...lines]));

    expect(calendar).toMatchObject({ occurrences: [{ icsUid: 'valid' }], invalidEventCount: 1 });
  });

  it.each([
    ['', 'Untitled'],
    ['Book\0 fair', 'Book fair'],
    [`${'a'.repeat(198)}🎒🎒`, `${'a'.repeat(198)}…`],
  ])('turns the summary %j into a storable title', async (summary, expectedTitle) => {
    expect((await parseEvent(BERLIN_START, `SUMMARY:${summary}`)).occurrences[0].title).toBe(expectedTitle);
  });

  it('gives an event that ends before it starts no duration', async () => {
    const { occurrences } = await parseEvent(BERLIN_START, 'DTEND:20270101T000000Z');

    expect(occurrences[0].end).toBe('2027-03-24T13:00:00.000Z');
  });
});
