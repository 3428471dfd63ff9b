import type { UserContext } from '../dependencies.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { runWrite } from '../sync/runWrite.ts';
import { getSchoolDate } from '../time/plainDate.ts';
import { buildClassPlan, storeClassPlan } from './classPlan.ts';
import type { Plan } from './parsers/types.ts';
import { PlanError } from './planError.ts';
import { parsePlanFile } from './planParser.ts';
import { loadPlanSettings, updatePlanSettings } from './planSettings.ts';
import type { PlanImportQuery, PlanPreview } from './schemas.ts';
import type { SubstitutionRow } from './tables.ts';

/** A file replaces the days from its first to its last. One page of several replaces only the periods that it names. */
function isReplacedByFile(row: SubstitutionRow, { dates, isPartial }: Plan, classPlan: PlanPreview): boolean {
  if (isPartial) {
    return classPlan.substitutions.some(({ date, period }) => date === row.date && period === row.period);
  }
  return dates.some((date) => date <= row.date) && dates.some((date) => date >= row.date);
}

export async function importPlanFile(
  context: UserContext,
  classId: string,
  bytes: Buffer,
  query: PlanImportQuery,
): Promise<PlanPreview> {
  const { plan } = await parsePlanFile(bytes, getSchoolDate(context.clock.now()), context.userId);
  if (!plan) {
    throw new PlanError(
      'plan_unrecognized',
      'The file is no Untis, Indiware or DaVinci plan, and no CSV with a column Stunde',
    );
  }
  return runWrite(context, [classId], async (write) => {
    requireRole(await loadAccess(write.tx, context.userId), classId, ['admin']);
    const className = query.className ?? (await loadPlanSettings(write.tx, classId)).className;
    const classPlan = await buildClassPlan(write.tx, plan, { classId, className }, write.now);
    if (!query.dryRun) {
      await storeClassPlan(write, classId, classPlan, (row) => isReplacedByFile(row, plan, classPlan));
      await updatePlanSettings(write, classId, { uploadedAt: write.now });
    }
    return classPlan;
  });
}
