import { letterCollection } from '../../letters/collections.ts';
import { selectWaitingParentIds } from '../../letters/recipients.ts';
import { selectRowsById } from '../../sync/collection.ts';
import { defineTrigger } from '../../sync/trigger.ts';
import { isNewItem, listItemIds, type Composer, type Message } from '../composer.ts';
import { enqueueNotifications } from '../outbox.ts';
import { enqueueRetraction } from '../retraction.ts';
import { sendLetterMailJob } from './letterMail.ts';
import { describeLetter } from './letterTexts.ts';

export const letterTrigger = defineTrigger(letterCollection, async (write, changes) => {
  for (const { row, previousRow } of changes.filter((change) => !change.row.deleted)) {
    const isNew = !previousRow && row.authorId !== null;
    const isReminded = previousRow && previousRow.remindedAt?.getTime() !== row.remindedAt?.getTime();
    if (isNew || isReminded) {
      enqueueNotifications(write, {
        classId: row.scopeId,
        kind: 'letter',
        itemId: row.id,
        isNewItem: isNew,
        authorId: row.authorId,
      });
    }
  }
  const withdrawnLetters = changes.map(({ row }) => row).filter(({ deleted }) => deleted);
  await enqueueRetraction(write, withdrawnLetters);
});

/** Also enqueues the mail that accompanies each message. */
export const composeLetterMessages: Composer = async (write, { user, schoolClass }, pendingRows) => {
  const messages: Message[] = [];
  for (const letter of await selectRowsById(write.tx, letterCollection, schoolClass.id, listItemIds(pendingRows))) {
    const waitingParentIds = await selectWaitingParentIds(write.tx, letter);
    if (letter.deleted || !waitingParentIds.includes(user.id)) {
      continue;
    }
    const isReminder = !isNewItem(pendingRows, letter.id);
    const itemText = describeLetter(user.locale, letter, isReminder);
    messages.push({ itemText, topicId: letter.id, targetType: 'letter', targetId: letter.id });
    await write.enqueueJob(sendLetterMailJob, { userId: user.id, letterId: letter.id, isReminder });
  }
  return messages;
};
