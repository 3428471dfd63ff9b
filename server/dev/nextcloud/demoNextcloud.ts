import { DEMO_FILES, type DemoFileName } from '../seed/demoFiles.ts';
import { FAKE_SUB_PATH, startFakeNextcloud, type FakeNextcloud } from './fakeNextcloud.ts';

const DEMO_NEXTCLOUD_PORT = 8086;

export const DEMO_NEXTCLOUD_URL = `http://127.0.0.1:${DEMO_NEXTCLOUD_PORT}${FAKE_SUB_PATH}`;

const DEMO_ENTRIES: [directory: string, fileName: DemoFileName][] = [
  ['/Schule/Mathe', 'worksheet'],
  ['/Schule/Mathe', 'board'],
  ['/Schule/Deutsch', 'ballads'],
  ['/Schule/Biologie', 'cell'],
  ['/Klassenfahrt', 'packingList'],
];

/** The Nextcloud that the demo admin has linked. Its port is fixed because the seeded link outlives the process. */
export async function startDemoNextcloud(): Promise<FakeNextcloud> {
  const nextcloud = await startFakeNextcloud(DEMO_NEXTCLOUD_PORT);
  for (const [directory, fileName] of DEMO_ENTRIES) {
    const { name, buildBytes } = DEMO_FILES[fileName];
    nextcloud.tree.putEntry(`${directory}/${name}`, await buildBytes());
  }
  return nextcloud;
}
