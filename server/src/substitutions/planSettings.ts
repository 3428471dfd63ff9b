import { isDeepStrictEqual } from 'node:util';
import { classCollection } from '../classes/collections.ts';
import type { Queryable } from '../database/database.ts';
import { getRow, selectRowsById } from '../sync/collection.ts';
import type { Write } from '../sync/write.ts';
import { planSettingsCollection } from './collections.ts';
import type { PlanSettingsRow } from './tables.ts';

type PlanSettings = Pick<PlanSettingsRow, 'className' | 'uploadedAt' | 'skippedValues'>;

export async function loadPlanSettings(db: Queryable, classId: string): Promise<PlanSettings> {
  const [settings] = await selectRowsById(db, planSettingsCollection, classId, [classId]);
  if (settings) {
    return settings;
  }
  const { name } = await getRow(db, classCollection, classId);
  return { className: name, uploadedAt: null, skippedValues: [] };
}

/** Writes nothing if `patch` changes nothing. */
export async function updatePlanSettings(write: Write, classId: string, patch: Partial<PlanSettings>): Promise<void> {
  const settings = await loadPlanSettings(write.tx, classId);
  const patchedSettings = { ...settings, ...patch };
  if (!isDeepStrictEqual(patchedSettings, settings)) {
    await write.upsert(planSettingsCollection, { ...patchedSettings, id: classId, scopeId: classId, deleted: false });
  }
}
