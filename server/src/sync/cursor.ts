import { z } from 'zod';

export interface Cursor {
  /** The client has every row up to this revision. */
  revision: number;
  /** The scope's revision at the client's first pull. Collections that omit history start after it. */
  historyRevision: number;
  accessTag: string;
}

export const INITIAL_CURSOR = '0';

export const cursorSchema = z
  .string()
  .regex(/^(0|\d{1,15}\.\d{1,15}\.\w{1,20})$/, 'must be 0 or a cursor from an earlier pull');

export function formatCursor({ revision, historyRevision, accessTag }: Cursor): string {
  return `${revision}.${historyRevision}.${accessTag}`;
}

export function parseCursor(text: string): Cursor {
  const [revision, historyRevision = '0', accessTag = ''] = text.split('.');
  return { revision: Number(revision), historyRevision: Number(historyRevision), accessTag };
}
