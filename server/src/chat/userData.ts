import { eq } from 'drizzle-orm';
import { defineAttributedData } from '../userData/attributedData.ts';
import { definePersonalData, type UserDataHandler } from '../userData/handlers.ts';
import {
  chatHiddenUserCollection,
  chatMessageCollection,
  chatMuteCollection,
  chatReadStateCollection,
} from './collections.ts';
import { chatMessages, chatMutes, chatReports } from './tables.ts';

/** Only the reporter's export names a report. Its foreign keys anonymize it when either account is deleted. */
const reportData: UserDataHandler = {
  table: chatReports,
  async exportRecords(db, userId) {
    const { reporterId, classId, messageId, reason, reportedAt } = chatReports;
    const columns = { classId, messageId, reason, reportedAt };
    return { chatReports: await db.select(columns).from(chatReports).where(eq(reporterId, userId)) };
  },
};

export const chatUserData: UserDataHandler[] = [
  defineAttributedData(chatMessageCollection, chatMessages.authorId, { authorId: null, attachment: null }),
  defineAttributedData(chatMuteCollection, chatMutes.id, { deleted: true }),
  definePersonalData(chatReadStateCollection),
  definePersonalData(chatHiddenUserCollection),
  reportData,
];
