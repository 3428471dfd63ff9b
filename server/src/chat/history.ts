import { and, desc, eq, gt, lt } from 'drizzle-orm';
import { STUDENT_ROLES } from '../classes/roles.ts';
import type { Queryable } from '../database/database.ts';
import { readSnapshot } from '../database/transaction.ts';
import type { UserContext } from '../dependencies.ts';
import { NotFoundError } from '../http/errors.ts';
import { loadAccess, requireRole, requireVisibleRecord } from '../sync/access.ts';
import { selectRows, selectRowsById } from '../sync/collection.ts';
import { chatMessageCollection } from './collections.ts';
import type { ChatPage, ChatPageQuery } from './schemas.ts';
import { chatMessages } from './tables.ts';

async function getSequence(db: Queryable, classId: string, messageId: string): Promise<number> {
  const [message] = await selectRowsById(db, chatMessageCollection, classId, [messageId]);
  if (!message) {
    throw new NotFoundError('Message');
  }
  return message.sequence;
}

async function selectPage(tx: Queryable, userId: string, { classId, before, limit }: ChatPageQuery): Promise<ChatPage> {
  const access = await loadAccess(tx, userId);
  requireRole(access, classId, STUDENT_ROLES);
  const { scopeId, sequence, deleted } = chatMessages;
  const isInRange = and(
    eq(scopeId, classId),
    before ? lt(sequence, await getSequence(tx, classId, before)) : undefined,
  );

  const newestRows = await tx
    .select()
    .from(chatMessages)
    .where(and(isInRange, eq(deleted, false)))
    .orderBy(desc(sequence))
    .limit(limit + 1);
  const messages = newestRows.slice(0, limit).reverse();
  const nextPageRow = newestRows[limit];
  const tombstones = await selectRows(
    tx,
    chatMessageCollection,
    and(isInRange, eq(deleted, true), gt(sequence, nextPageRow?.sequence ?? 0)),
  );
  return {
    messages: messages.map((row) => requireVisibleRecord(access, chatMessageCollection, row)),
    tombstones: tombstones.map((row) => requireVisibleRecord(access, chatMessageCollection, row)),
    hasMore: nextPageRow !== undefined,
  };
}

/** Reads the caller's role, the messages and the tombstones from one snapshot. */
export function getChatPage({ db, userId }: UserContext, query: ChatPageQuery): Promise<ChatPage> {
  return readSnapshot(db, (tx) => selectPage(tx, userId, query));
}
