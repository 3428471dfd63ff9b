import type { Schemas } from '@/services/api/types';

export type LetterContent = Pick<Schemas['Letter'], 'title' | 'body' | 'needsConfirm' | 'attachment'>;

export interface LetterDraft extends LetterContent {
  /** Stored with the draft, so that sending it again after a lost response or a restart creates no second letter. */
  id?: string;
}

export const EMPTY_LETTER_DRAFT: LetterDraft = { title: '', body: '', needsConfirm: true, attachment: null };

export function isLetterEmpty({ title, body, attachment }: LetterContent): boolean {
  return title.trim() === '' && body.trim() === '' && attachment === null;
}

export function hasSameContent(first: LetterContent, second: LetterContent): boolean {
  return (
    first.title === second.title &&
    first.body === second.body &&
    first.needsConfirm === second.needsConfirm &&
    first.attachment?.id === second.attachment?.id
  );
}
