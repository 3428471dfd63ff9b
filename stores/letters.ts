import { useMemo } from 'react';
import { groupItems } from '@/domain/grouping';
import {
  formatChildNames,
  isLetterOpen,
  listRecipients,
  sortNewestFirst,
  type Parent,
  type Recipient,
} from '@/domain/letters';
import type { Schemas } from '@/services/api/types';
import { selectUserClass, useMemberships } from './classes';
import { useRecord, useRecords, useRecordsById, useSyncState } from './records';
import { useSession } from './session';
import { selectRecords, selectRecordsById } from './sync/selectors';
import type { ScopesById } from './sync/types';

type Letter = Schemas['Letter'];

export interface ReceivedLetter extends Letter {
  receipt: Schemas['LetterReceipt'] | undefined;
  isOpen: boolean;
}

export interface SentLetter extends Letter {
  recipients: Recipient[];
  waitingCount: number;
}

interface ParentSummary {
  childLabel: string;
  openLetterCount: number;
}

/** Empty unless the user is a parent in `classId`. */
function selectReceivedLetters(scopes: ScopesById, userId: string, classId: string): ReceivedLetter[] {
  if (selectUserClass(scopes, userId, classId)?.role !== 'parent') {
    return [];
  }
  const receipts = selectRecords(scopes, 'letterReceipts', classId);
  const receiptsByLetter = new Map(receipts.map((receipt) => [receipt.letterId, receipt]));
  return selectRecords(scopes, 'letters', classId).map((letter) => {
    const receipt = receiptsByLetter.get(letter.id);
    return { ...letter, receipt, isOpen: isLetterOpen(letter, receipt) };
  });
}

/** The letters of every class in which the user is a parent, newest first. */
export function useReceivedLetters(): ReceivedLetter[] {
  const { userId } = useSession();
  const memberships = useMemberships();
  const isParent = memberships.some(({ role }) => role === 'parent');
  // Other users skip the subscription, which fires on every change to the cache.
  const scopes = useSyncState((state) => (isParent ? state.confirmedScopes : undefined));
  return useMemo(
    () => sortNewestFirst(memberships.flatMap(({ classId }) => selectReceivedLetters(scopes ?? {}, userId, classId))),
    [memberships, scopes, userId],
  );
}

/** Counts across all classes, so that one child's letter is not missed while the other's class is open. */
export function useOpenLetterCount(): number {
  const { userId } = useSession();
  const memberships = useMemberships();
  return useSyncState(
    ({ scopes }) =>
      memberships
        .flatMap(({ classId }) => selectReceivedLetters(scopes, userId, classId))
        .filter(({ isOpen }) => isOpen).length,
  );
}

/** Such as "Mia & Paul". Empty unless the user is a parent in `classId` who has named a child. */
export function useChildLabel(classId: string): string {
  return formatChildNames(useRecord('parentProfiles', classId, useSession().userId)?.childNames ?? []);
}

/** Needs no active class. The label is empty and the count 0 unless the user is a parent in `classId`. */
export function useParentSummary(classId: string): ParentSummary {
  const { userId } = useSession();
  const childLabel = useChildLabel(classId);
  const openLetterCount = useSyncState(
    ({ scopes }) => selectReceivedLetters(scopes, userId, classId).filter(({ isOpen }) => isOpen).length,
  );
  return { childLabel, openLetterCount };
}

/** The current parents of a class in which the user is an admin. */
export function useParents(classId: string): Parent[] {
  const members = useRecords('members', classId);
  const profiles = useRecordsById('parentProfiles', classId);
  return useMemo(
    () =>
      members
        .filter(({ role, status }) => role === 'parent' && status === 'active')
        .map(({ id, displayName }) => ({ id, displayName, childNames: profiles[id]?.childNames ?? [] })),
    [members, profiles],
  );
}

/** The letters of a class in which the user is an admin, newest first. */
export function useSentLetters(classId: string): SentLetter[] {
  const letters = useRecords('letters', classId);
  const receipts = useRecords('letterReceipts', classId);
  const parents = useParents(classId);
  return useMemo(() => {
    const receiptsByLetter = groupItems(receipts, ({ letterId }) => letterId);
    return sortNewestFirst(letters).map((letter) => {
      const recipients = listRecipients(letter, parents, receiptsByLetter.get(letter.id) ?? []);
      return { ...letter, recipients, waitingCount: recipients.filter(({ isWaiting }) => isWaiting).length };
    });
  }, [letters, receipts, parents]);
}

/** Finds a letter or its tombstone in any of the user's classes. */
export function useLetter(letterId: string): Letter | undefined {
  return useSyncState(({ scopes }) =>
    Object.keys(scopes)
      .map((scopeId) => selectRecordsById(scopes, 'letters', scopeId)[letterId])
      .find((letter) => letter?.id === letterId),
  );
}
