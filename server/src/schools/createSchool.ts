import { generateCode } from '../crypto/codes.ts';
import type { NewRow, Write } from '../sync/write.ts';
import { schoolCollection } from './collections.ts';
import type { SchoolRow, schools } from './tables.ts';

type SchoolFields = Pick<NewRow<typeof schools>, 'name' | 'federalState' | 'town' | 'lat' | 'lon'>;

export async function createSchool(write: Write, fields: SchoolFields): Promise<SchoolRow> {
  const schoolId = await write.createScope();
  return write.insert(schoolCollection, { ...fields, id: schoolId, scopeId: schoolId, schoolCode: generateCode() });
}
