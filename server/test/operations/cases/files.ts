import { attachToNewTask, buildPhoto, PDF_BYTES, uploadAttachment } from '../../testAttachments.ts';
import { createTestTask } from '../../testTasks.ts';
import type { TestUser } from '../../testUsers.ts';
import {
  ALL_ROLES,
  allowRoles,
  allowSignedInUsers,
  STUDENTS,
  type OperationRequest,
  type OperationTable,
  type Scenario,
} from '../operationCase.ts';

/** The admin uploads in place of a user who may not. */
export function getUploader({ user, testClass }: Scenario): TestUser {
  return user === testClass.member ? user : testClass.admin;
}

async function attachPhoto({ classId, testClass }: Scenario): Promise<OperationRequest> {
  const { id } = await uploadAttachment(testClass.member, classId, { name: 'board.jpg', bytes: await buildPhoto() });
  await attachToNewTask(testClass.member, testClass, id);
  return { params: { id } };
}

async function linkNextcloud({ user, nextcloud }: Scenario): Promise<void> {
  await user.api.put('/nextcloud/link').send(nextcloud.credentials).expect(200);
}

export const fileCases: OperationTable = {
  uploadAttachment: {
    statuses: allowRoles(STUDENTS, 201),
    buildRequest: async ({ classId }) => ({
      query: { classId, name: 'board.jpg', storage: 'cloud' },
      body: await buildPhoto(),
    }),
  },
  discardUpload: {
    // Succeeds without effect for any id but the caller's own upload.
    statuses: allowSignedInUsers(204),
    async buildRequest(scenario) {
      const { id } = await uploadAttachment(getUploader(scenario), scenario.classId);
      return { params: { id } };
    },
  },
  attachToTask: {
    statuses: allowRoles(STUDENTS, 200),
    async buildRequest(scenario) {
      const { id } = await uploadAttachment(getUploader(scenario), scenario.classId);
      const { id: taskId } = await createTestTask(scenario.testClass.admin, scenario.testClass);
      return { params: { id }, body: { taskId } };
    },
  },
  getAttachment: { statuses: allowRoles(ALL_ROLES, 200), buildRequest: attachPhoto },
  getAttachmentContent: { statuses: allowRoles(ALL_ROLES, 200), buildRequest: attachPhoto },
  getAttachmentThumbnail: { statuses: allowRoles(ALL_ROLES, 200), buildRequest: attachPhoto },
  deleteTaskAttachment: { statuses: allowRoles(STUDENTS, 200), buildRequest: attachPhoto },
  referenceNextcloudFile: {
    statuses: allowRoles(STUDENTS, 201),
    async buildRequest(scenario) {
      await linkNextcloud(scenario);
      scenario.nextcloud.tree.putEntry('/worksheet.pdf', PDF_BYTES);
      return { body: { classId: scenario.classId, path: '/worksheet.pdf' } };
    },
  },
  linkNextcloud: {
    statuses: allowSignedInUsers(200),
    buildRequest: ({ nextcloud }) => ({ body: nextcloud.credentials }),
  },
  updateNextcloudLink: {
    statuses: allowSignedInUsers(200),
    async buildRequest(scenario) {
      await linkNextcloud(scenario);
      return { body: { storesUploads: true } };
    },
  },
  unlinkNextcloud: {
    statuses: allowSignedInUsers(200),
    async buildRequest(scenario) {
      await linkNextcloud(scenario);
      return {};
    },
  },
  listNextcloudEntries: {
    statuses: allowSignedInUsers(200),
    async buildRequest(scenario) {
      await linkNextcloud(scenario);
      return { query: { path: '/' } };
    },
  },
  startNextcloudLoginFlow: {
    statuses: allowSignedInUsers(200),
    buildRequest: ({ nextcloud }) => ({ body: { serverUrl: nextcloud.credentials.serverUrl } }),
  },
  pollNextcloudLoginFlow: {
    statuses: allowSignedInUsers(200),
    async buildRequest({ user, nextcloud }) {
      await user.api.post('/nextcloud/login-flow').send({ serverUrl: nextcloud.credentials.serverUrl }).expect(200);
      return {};
    },
  },
};
