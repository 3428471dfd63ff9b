import { addPlainDays, getSchoolDate } from '../time/plainDate.ts';
import { getSchoolInstant, getSchoolTime } from '../time/schoolTime.ts';

const QUIET_HOURS = { startTime: '21:00', endTime: '06:00' };

/** Returns undefined outside the quiet hours. */
export function findQuietHoursEnd(instant: Date): Date | undefined {
  const date = getSchoolDate(instant);
  const time = getSchoolTime(instant);
  if (time < QUIET_HOURS.endTime) {
    return getSchoolInstant(date, QUIET_HOURS.endTime);
  }
  return time >= QUIET_HOURS.startTime ? getSchoolInstant(addPlainDays(date, 1), QUIET_HOURS.endTime) : undefined;
}
