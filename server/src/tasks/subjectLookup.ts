import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import { definePreparedQuery } from '../database/preparedQuery.ts';
import { subjects } from '../subjects/tables.ts';

const getSubjectIdQuery = definePreparedQuery((db) =>
  db
    .select({ id: subjects.id })
    .from(subjects)
    .where(and(eq(subjects.id, sql.placeholder('subjectId')), eq(subjects.classId, sql.placeholder('classId'))))
    .prepare('select_subject_id'),
);

export async function isSubjectInClass(db: Queryable, classId: string, subjectId: string): Promise<boolean> {
  return (await getSubjectIdQuery(db).execute({ classId, subjectId })).length > 0;
}
