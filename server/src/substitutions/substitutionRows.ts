import { randomUUID } from 'node:crypto';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import { selectRows } from '../sync/collection.ts';
import { buildAuthorship } from '../sync/editable.ts';
import type { Write } from '../sync/write.ts';
import { substitutionCollection } from './collections.ts';
import type { PreviewEntry } from './schemas.ts';
import { substitutions, type SubstitutionRow } from './tables.ts';

export type SubstitutionContent = PreviewEntry & Partial<Pick<SubstitutionRow, 'linkedDate' | 'linkedPeriod'>>;

const LESSON_FIELDS = ['date', 'period', 'subjectId'] as const;
const CONTENT_FIELDS = [
  ...LESSON_FIELDS,
  'kind',
  'replacementSubjectId',
  'subject',
  'originalSubject',
  'originalTeacher',
  'course',
  'room',
  'teacher',
  'note',
  'linkedDate',
  'linkedPeriod',
] as const;

export function buildContentKey(content: SubstitutionContent): string {
  return JSON.stringify(CONTENT_FIELDS.map((field) => content[field] ?? null));
}

export function hasSameContent(first: SubstitutionContent, second: SubstitutionContent): boolean {
  return buildContentKey(first) === buildContentKey(second);
}

/** Leaves out tombstones. */
export function selectSubstitutions(
  db: Queryable,
  classId: string,
  condition: SQL | undefined,
): Promise<SubstitutionRow[]> {
  const isLiveInClass = and(eq(substitutions.scopeId, classId), eq(substitutions.deleted, false));
  return selectRows(db, substitutionCollection, and(isLiveInClass, condition));
}

export function updateSubstitution(
  write: Write,
  row: SubstitutionRow,
  content: SubstitutionContent,
  authorId: string | null,
): Promise<SubstitutionRow> {
  const patch = { linkedDate: null, linkedPeriod: null, ...content, updatedBy: authorId, updatedAt: write.now };
  return write.update(substitutionCollection, row, patch);
}

export function deleteSubstitutions(
  write: Write,
  classId: string,
  rows: SubstitutionRow[],
  authorId: string | null,
): Promise<SubstitutionRow[]> {
  const ids = rows.map(({ id }) => id);
  const patch = { deleted: true, updatedBy: authorId, updatedAt: write.now };
  return write.updateWhere(substitutionCollection, classId, inArray(substitutions.id, ids), patch);
}

interface Replacement {
  classId: string;
  oldRows: SubstitutionRow[];
  contents: SubstitutionContent[];
  /** The admin who entered a manual change; null for the school's plan. */
  authorId: string | null;
}

/** Replaces `oldRows` with `contents` and returns the rows written. An unchanged entry is not written. */
export async function replaceSubstitutions(
  write: Write,
  { classId, oldRows, contents, authorId }: Replacement,
): Promise<SubstitutionRow[]> {
  const pendingContents = new Map(contents.map((content) => [buildContentKey(content), content]));
  const outdatedRows = new Set<SubstitutionRow>();
  for (const row of oldRows) {
    const isUnchanged = pendingContents.delete(buildContentKey(row));
    if (!isUnchanged) {
      outdatedRows.add(row);
    }
  }

  const updatedRows: SubstitutionRow[] = [];
  const newContents: SubstitutionContent[] = [];
  for (const content of pendingContents.values()) {
    const lessonRow = [...outdatedRows].find((row) => LESSON_FIELDS.every((field) => row[field] === content[field]));
    if (lessonRow) {
      outdatedRows.delete(lessonRow);
      updatedRows.push(await updateSubstitution(write, lessonRow, content, authorId));
    } else {
      newContents.push(content);
    }
  }

  const deletedRows = await deleteSubstitutions(write, classId, [...outdatedRows], authorId);
  const source: SubstitutionRow['source'] = authorId === null ? 'feed' : 'manual';
  const sharedFields = { scopeId: classId, classId, source, ...buildAuthorship(authorId, write.now) };
  const newRows = newContents.map((content) => ({ ...content, ...sharedFields, id: randomUUID() }));
  return [...updatedRows, ...deletedRows, ...(await write.insertMany(substitutionCollection, newRows))];
}
