import { differenceInDays } from 'date-fns/differenceInDays';
import { and, desc, eq, gt, inArray, notInArray } from 'drizzle-orm';
import { chatMessageCollection, chatReadStateCollection } from '../../chat/collections.ts';
import { chatHiddenUsers, chatMessages } from '../../chat/tables.ts';
import { members } from '../../classes/tables.ts';
import { selectRowsById } from '../../sync/collection.ts';
import { defineTrigger } from '../../sync/trigger.ts';
import { listItemIds, type Composer } from '../composer.ts';
import { enqueueNotifications } from '../outbox.ts';
import { PHRASES } from '../phrases.ts';
import { MAX_LIFETIME_DAYS } from '../pushGateway.ts';
import { enqueueRetraction } from '../retraction.ts';

// Gives an open chat time to mark the message as read, and merges a burst of messages into one notification.
const DELAY_SECONDS = 5;
const MAX_EXCERPT_LENGTH = 100;

const graphemeSegmenter = new Intl.Segmenter();

function buildExcerpt(text: string): string {
  const singleLine = text.replace(/\s+/g, ' ');
  const firstOmittedGrapheme = graphemeSegmenter.segment(singleLine).containing(MAX_EXCERPT_LENGTH);
  return firstOmittedGrapheme ? `${singleLine.slice(0, firstOmittedGrapheme.index)}…` : singleLine;
}

export const chatTrigger = defineTrigger(chatMessageCollection, async (write, changes) => {
  for (const { row, previousRow } of changes) {
    if (!previousRow && !row.deleted && row.authorId !== null) {
      enqueueNotifications(write, {
        classId: row.scopeId,
        kind: 'chat',
        itemId: row.id,
        isNewItem: true,
        authorId: row.authorId,
        delaySeconds: DELAY_SECONDS,
      });
    }
  }
  // A notification holds the text and the author's name, so it survives neither deletion nor anonymization.
  const erasedMessages = changes
    .map(({ row }) => row)
    .filter(({ deleted, authorId }) => deleted || authorId === null)
    .filter(({ sentAt }) => differenceInDays(write.now, sentAt) <= MAX_LIFETIME_DAYS);
  await enqueueRetraction(write, erasedMessages);
});

export const composeChatMessages: Composer = async ({ tx }, { user, schoolClass }, pendingRows) => {
  const [readState] = await selectRowsById(tx, chatReadStateCollection, user.id, [schoolClass.id]);
  const hiddenUserIds = tx
    .select({ id: chatHiddenUsers.id })
    .from(chatHiddenUsers)
    .where(and(eq(chatHiddenUsers.scopeId, user.id), eq(chatHiddenUsers.deleted, false)));
  const [latestMessage, ...earlierMessages] = await tx
    .select({ id: chatMessages.id, text: chatMessages.text, authorName: members.displayName })
    .from(chatMessages)
    .innerJoin(members, and(eq(members.id, chatMessages.authorId), eq(members.scopeId, schoolClass.id)))
    .where(
      and(
        inArray(chatMessages.id, listItemIds(pendingRows)),
        eq(chatMessages.deleted, false),
        gt(chatMessages.sequence, readState?.lastReadSequence ?? 0),
        notInArray(chatMessages.authorId, hiddenUserIds),
      ),
    )
    .orderBy(desc(chatMessages.sequence));
  if (!latestMessage) {
    return [];
  }
  const phrases = PHRASES[user.locale];
  const text = phrases.chatMessage(latestMessage.authorName, buildExcerpt(latestMessage.text) || phrases.chatFile);
  const itemText = earlierMessages.length > 0 ? phrases.furtherItems(text, earlierMessages.length) : text;
  return [{ itemText, topicId: schoolClass.id, targetType: 'chat', targetId: latestMessage.id }];
};
