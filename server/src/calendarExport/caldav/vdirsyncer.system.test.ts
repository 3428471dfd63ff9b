import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createTestSubscription } from '../../../test/testCalendars.ts';
import { createTestClass } from '../../../test/testClasses.ts';
import { createTestEvent } from '../../../test/testEvents.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();

function buildConfig(directory, { username, password }) {
  return `[general]
status_path = "${directory}/status"
[pair ranzen]
a = "remote"
b = "local"
collections = ["from a"]
[storage remote]
type = "caldav"
url = "${server.url}"
username = "${username}"
password = "${password}"
[storage local]
type = "filesystem"
path = "${directory}/calendars"
fileext = ".ics"
`;
}

/** Discovers the calendar from the server's origin, and syncs it once with the event "Book fair". */
async function createSyncedCalendar() {
  const { id, admin, member } = await createTestClass(server);
  const event = await createTestEvent(admin, id, { title: 'Book fair' });
  const directory = await mkdtemp(join(tmpdir(), 'ranzen-vdirsyncer-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const configPath = join(directory, 'config');
  const calendarDirectory = join(directory, 'calendars', id);
  await mkdir(calendarDirectory, { recursive: true });
  await writeFile(configPath, buildConfig(directory, await createTestSubscription(server, member, id)));
  const runCommand = (command) => promisify(execFile)('vdirsyncer', ['--config', configPath, command]);

  async function syncEventTitles() {
    await runCommand('sync');
    const fileNames = await readdir(calendarDirectory);
    const texts = await Promise.all(fileNames.map((name) => readFile(join(calendarDirectory, name), 'utf8')));
    const eventTexts = texts.filter((text) => text.includes('CATEGORIES:Event'));
    return eventTexts.map((text) => /^SUMMARY:(.*)$/m.exec(text)[1]).sort();
  }

  await runCommand('discover');
  await syncEventTitles();
  return { id, admin, member, eventPath: `/events/${event.id}`, syncEventTitles };
}

it('receives a created event', async () => {
  const { id, admin, syncEventTitles } = await createSyncedCalendar();

  await createTestEvent(admin, id, { title: 'Frühlingsfest' });

  expect(await syncEventTitles()).toEqual(['Book fair', 'Frühlingsfest']);
});

it('receives a changed event', async () => {
  const { admin, eventPath, syncEventTitles } = await createSyncedCalendar();

  await admin.api.patch(eventPath).send({ version: 1, title: 'Comic fair' });

  expect(await syncEventTitles()).toEqual(['Comic fair']);
});

it('removes a deleted event', async () => {
  const { admin, eventPath, syncEventTitles } = await createSyncedCalendar();

  await admin.api.delete(eventPath).query({ version: 1 });

  expect(await syncEventTitles()).toEqual([]);
});

it('fails with a revoked password', async () => {
  const { id, member, syncEventTitles } = await createSyncedCalendar();

  await member.api.delete(`/classes/${id}/calendar-subscription`);

  await expect(syncEventTitles()).rejects.toThrow('401');
});
