import { randomUUID } from 'node:crypto';
import { createFakeClock, type FakeClock } from '@/dev/fakes/fakeClock';
import { createFakeFileService, type FakeFileService } from '@/dev/fakes/fakeFileService';
import { InMemoryServer } from '@/dev/fakes/inMemoryServer';
import { createMemoryStorage, type MemoryStorage } from '@/dev/fakes/memoryStorage';
import { RecordingPushGateway } from '@/dev/fakes/recordingPushGateway';
import type { Schemas } from '@/services/api/types';
import { CREDENTIALS_KEY } from '@/services/credentials/types';
import type { Services } from '@/services/services';
import { readJson } from '@/services/storage';
import { createTabCoordinator } from '@/services/tabs/tabCoordinator';
import { serverWeatherSource } from '@/services/weather/serverWeatherSource';
import { buildSchoolCalendar, buildSubject, buildUser, CLASS_ID, GERMAN_ID, MATHS_ID, NOW, USER_ID } from './builders';
import { buildClass, buildMember, buildMembership, buildSchool } from './classBuilders';

export interface TestDevice {
  server: InMemoryServer;
  clock: FakeClock;
  storage: MemoryStorage;
  files: FakeFileService;
  pushGateway: RecordingPushGateway;
  /** Replace a service here before rendering. */
  services: Services;
  /** What the app copied or shared. */
  sharedTexts: string[];
}

interface TestDeviceOptions {
  /** Null leaves the user without a class. */
  role?: Schemas['Role'] | null;
  isSignedIn?: boolean;
  now?: string;
}

function seedClass(server: InMemoryServer, role: Schemas['Role']): void {
  server.putRecord('memberships', buildMembership({ role }));
  server.putRecord('schools', buildSchool(role === 'admin' ? {} : { schoolCode: null }));
  server.putRecord(
    'classes',
    buildClass({ ...(role !== 'admin' && { parentInviteCode: null }), ...(role === 'parent' && { inviteCode: null }) }),
  );
  server.putRecord('members', buildMember({ id: USER_ID, displayName: 'Lena', role }));
  server.putRecord('members', buildMember());
  server.putRecord('subjects', buildSubject({ id: MATHS_ID }));
  server.putRecord(
    'subjects',
    buildSubject({ id: GERMAN_ID, name: 'German', shortName: 'De', colorIndex: 1, sortIndex: 1 }),
  );
}

/** A phone on which Lena is signed in and has class 7b open, connected to an in-memory server. */
export function createTestDevice({ role = 'admin', isSignedIn = true, now = NOW }: TestDeviceOptions = {}): TestDevice {
  const clock = createFakeClock(now);
  const storage = createMemoryStorage();
  const server = new InMemoryServer(USER_ID, clock);
  server.putRecord('users', buildUser());
  server.stubRoute('GET', '/classes/{classId}/school-days', () => buildSchoolCalendar());
  server.stubRoute('GET', '/weather-availability', () => ({ isAvailable: false }));
  server.stubRoute('GET', '/chat', () => ({ messages: [], tombstones: [], hasMore: false }));
  if (role) {
    seedClass(server, role);
  }
  if (isSignedIn) {
    storage.entries.set(CREDENTIALS_KEY, JSON.stringify({ userId: USER_ID, token: 'token' }));
    storage.entries.set('preferences', JSON.stringify({ activeClassId: CLASS_ID }));
  }

  const files = createFakeFileService(server.fetch);
  const pushGateway = new RecordingPushGateway(clock);
  const sharedTexts: string[] = [];
  const copyText = (text: string): Promise<void> => Promise.resolve(void sharedTexts.push(text));
  const services: Services = {
    apiUrl: 'https://api.example.org',
    appUrl: 'https://app.example.org',
    deepLinkPrefix: 'ranzen://',
    fetch: server.fetch,
    socket: server.socket,
    storage,
    credentialStorage: {
      load: () => readJson(storage, CREDENTIALS_KEY),
      save: (credentials) => storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
      clear: () => storage.removeItem(CREDENTIALS_KEY),
    },
    clock,
    createId: randomUUID,
    network: { subscribe: () => () => {} },
    tabs: createTabCoordinator(),
    files,
    pushGateway,
    facebookLogin: null,
    location: { requestLocation: () => Promise.resolve({ status: 'denied' }) },
    weatherSource: serverWeatherSource,
    textSharing: { copyText, shareText: (text) => copyText(text).then(() => 'presented') },
    signInShortcuts: [],
  };
  return { server, clock, storage, files, pushGateway, services, sharedTexts };
}
