import { eq } from 'drizzle-orm';
import { classes } from '../classes/tables.ts';
import { scopes } from '../sync/tables.ts';
import type { Write } from '../sync/write.ts';

/** `write` must hold the school's scope, so that no class links to it meanwhile. */
export async function deleteSchoolIfEmpty(write: Write, schoolId: string): Promise<void> {
  if ((await write.tx.$count(classes, eq(classes.schoolId, schoolId))) === 0) {
    await write.tx.delete(scopes).where(eq(scopes.id, schoolId));
  }
}
