import { and, eq, sql } from 'drizzle-orm';
import { subjects } from '../subjects/tables.ts';
import { defineWriteChecks } from '../sync/writeChecks.ts';

const matchSubject = and(
  eq(subjects.id, sql.placeholder('subjectId')),
  eq(subjects.classId, sql.placeholder('classId')),
);

export const checkSubjectInClass = defineWriteChecks<{ classId: string; subjectId: string }>(
  'subject_in_class',
  sql`exists (select from ${subjects} where ${matchSubject})`,
);
