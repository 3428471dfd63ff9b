import { and, eq } from 'drizzle-orm';
import { attachToTask } from '../../src/attachments/taskAttachments.ts';
import { saveLink } from '../../src/nextcloud/links.ts';
import { selectRows } from '../../src/sync/collection.ts';
import { taskCollection } from '../../src/tasks/collections.ts';
import { tasks } from '../../src/tasks/tables.ts';
import { DEMO_NEXTCLOUD_URL } from '../nextcloud/demoNextcloud.ts';
import { FAKE_DAV_USER_ID, FAKE_LOGIN } from '../nextcloud/fakeNextcloud.ts';
import type { DemoClass } from './demoClass.ts';
import { uploadDemoFile, type DemoFileName } from './demoFiles.ts';

const DEMO_ATTACHMENTS: { taskTitle: string; owner: string; fileName: DemoFileName }[] = [
  { taskTitle: 'S. 42, Nr. 3 bis 5', owner: 'Mia', fileName: 'board' },
  { taskTitle: 'S. 42, Nr. 3 bis 5', owner: 'Lena', fileName: 'worksheet' },
  { taskTitle: 'Pflanzenzelle beschriften', owner: 'Jonas', fileName: 'cell' },
  { taskTitle: 'Klassenarbeit: Balladen', owner: 'Elif', fileName: 'ballads' },
];

export async function seedAttachments(demoClass: DemoClass): Promise<void> {
  const { classId, admin } = demoClass;
  for (const { taskTitle, owner, fileName } of DEMO_ATTACHMENTS) {
    const context = demoClass.getUser(owner);
    const hasTitle = and(eq(tasks.scopeId, classId), eq(tasks.title, taskTitle));
    for (const task of await selectRows(admin.db, taskCollection, hasTitle)) {
      const upload = await uploadDemoFile(context, classId, fileName);
      await attachToTask(context, task.id, upload.id);
    }
  }
  await saveLink(admin, { ...FAKE_LOGIN, serverUrl: DEMO_NEXTCLOUD_URL }, FAKE_DAV_USER_ID);
}
