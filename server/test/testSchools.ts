import { z } from 'zod';
import { getFirstRow } from '../src/database/database.ts';
import type { TestClass } from './testClasses.ts';
import { pullSchoolChanges } from './testSync.ts';

const changesSchema = z.object({ schools: z.array(z.object({ schoolCode: z.string() })) });

export async function getSchoolCode({ admin, schoolId }: TestClass): Promise<string> {
  const { schools } = changesSchema.parse(await pullSchoolChanges(admin, schoolId));
  return getFirstRow(schools).schoolCode;
}

/** Links a class to the school of `hostClass`. */
export async function linkTestClass(
  { id, admin }: Pick<TestClass, 'id' | 'admin'>,
  hostClass: TestClass,
): Promise<void> {
  const code = await getSchoolCode(hostClass);
  await admin.api.post(`/classes/${id}/school-link`).send({ code }).expect(200);
}
