import { uploadAttachment } from '../../testAttachments.ts';
import { buildMessageInput, sendTestMessage } from '../../testChat.ts';
import { buildLetterInput, sendTestLetter } from '../../testLetters.ts';
import type { TestUser } from '../../testUsers.ts';
import {
  ADMINS,
  allowRoles,
  STUDENTS,
  type OperationRequest,
  type OperationTable,
  type Scenario,
} from '../operationCase.ts';
import { getUploader } from './files.ts';

function getOtherStudent({ user, testClass }: Scenario): TestUser {
  return user === testClass.member ? testClass.admin : testClass.member;
}

async function sendLetter({ classId, testClass }: Scenario): Promise<OperationRequest> {
  const { id } = await sendTestLetter(testClass.admin, classId);
  return { params: { id } };
}

export const messageCases: OperationTable = {
  getChatPage: {
    statuses: allowRoles(STUDENTS, 200),
    async buildRequest({ classId, testClass }) {
      const { id: before } = await sendTestMessage(testClass.member, classId);
      return { query: { classId, before, limit: 50 } };
    },
  },
  sendChatMessage: {
    statuses: allowRoles(STUDENTS, 201),
    async buildRequest(scenario) {
      const { id: attachmentId } = await uploadAttachment(getUploader(scenario), scenario.classId);
      return { body: buildMessageInput(scenario.classId, { attachmentId }) };
    },
  },
  deleteChatMessage: {
    statuses: allowRoles(STUDENTS, 200),
    async buildRequest({ classId, testClass }) {
      const { id } = await sendTestMessage(testClass.member, classId);
      return { params: { id } };
    },
  },
  reportChatMessage: {
    statuses: allowRoles(STUDENTS, 204),
    async buildRequest(scenario) {
      const { id } = await sendTestMessage(getOtherStudent(scenario), scenario.classId);
      return { params: { id }, body: { reason: 'spam' } };
    },
  },
  markChatRead: {
    statuses: allowRoles(STUDENTS, 200),
    buildRequest: ({ classId }) => ({ params: { classId }, body: { lastReadSequence: 0 } }),
  },
  setMemberMuted: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: ({ classId, testClass }) => ({
      params: { classId, userId: testClass.member.id },
      body: { muted: true },
    }),
  },
  setUserHidden: {
    statuses: allowRoles(STUDENTS, 200),
    buildRequest: (scenario) => ({
      params: { classId: scenario.classId, userId: getOtherStudent(scenario).id },
      body: { hidden: true },
    }),
  },
  sendLetter: {
    statuses: allowRoles(ADMINS, 201),
    async buildRequest(scenario) {
      const { id: attachmentId } = await uploadAttachment(getUploader(scenario), scenario.classId);
      return { body: buildLetterInput(scenario.classId, { attachmentId }) };
    },
  },
  withdrawLetter: { statuses: allowRoles(ADMINS, 200), buildRequest: sendLetter },
  remindWaitingParents: { statuses: allowRoles(ADMINS, 200), buildRequest: sendLetter },
  listLetterReceipts: { statuses: allowRoles(['admin', 'parent'], 200), buildRequest: sendLetter },
  markLetterRead: { statuses: allowRoles(['parent'], 200), buildRequest: sendLetter },
  confirmLetter: { statuses: allowRoles(['parent'], 200), buildRequest: sendLetter },
  setChildNames: {
    statuses: allowRoles(['parent'], 200),
    buildRequest: ({ classId }) => ({ params: { classId }, body: { childNames: ['Jonas'] } }),
  },
};
