import type { Schemas } from '@/services/api/types';

type Letter = Schemas['Letter'];
type Receipt = Schemas['LetterReceipt'];

export interface Parent {
  id: string;
  displayName: string;
  childNames: string[];
}

export interface Recipient extends Parent {
  receipt: Receipt | undefined;
  isWaiting: boolean;
}

/** A letter is open for a parent until they confirm it, or open it if it needs no confirmation. */
export function isLetterOpen(letter: Letter, receipt: Receipt | undefined): boolean {
  return !(letter.needsConfirm ? receipt?.confirmedAt : receipt?.readAt);
}

export function sortNewestFirst<Item extends Pick<Letter, 'sentAt'>>(letters: readonly Item[]): Item[] {
  return [...letters].sort((first, second) => second.sentAt.localeCompare(first.sentAt));
}

/** `receipts` are those of `letter`. */
export function listRecipients(letter: Letter, parents: readonly Parent[], receipts: readonly Receipt[]): Recipient[] {
  const receiptsByParent = new Map(receipts.map((receipt) => [receipt.parentUserId, receipt]));
  return parents.map((parent) => {
    const receipt = receiptsByParent.get(parent.id);
    return { ...parent, receipt, isWaiting: isLetterOpen(letter, receipt) };
  });
}

function countCompletedSteps({ receipt }: Recipient): number {
  return [receipt?.readAt, receipt?.confirmedAt].filter(Boolean).length;
}

function getSortName({ childNames, displayName }: Parent): string {
  return [...childNames, displayName].join(' ');
}

/** Not opened first, then read, then confirmed; each group by the child's name. */
export function sortRecipients(recipients: readonly Recipient[]): Recipient[] {
  return [...recipients].sort(
    (first, second) =>
      countCompletedSteps(first) - countCompletedSteps(second) || getSortName(first).localeCompare(getSortName(second)),
  );
}

export function formatChildNames(childNames: readonly string[]): string {
  return childNames.join(' & ');
}
