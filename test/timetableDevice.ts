import type { Schemas } from '@/services/api/types';
import { buildSyncedFields, CLASS_ID } from './builders';
import { createTestDevice, type TestDevice } from './testDevice';
import { buildTimetable } from './timetableBuilders';

type TimetableDeviceOptions = Parameters<typeof createTestDevice>[0] & {
  slots?: Partial<Schemas['TimetableSlot']>[];
  substitutions?: Partial<Schemas['Substitution']>[];
};

/** A test device whose class has period times and, by default, Maths in period 1 on Mondays. */
export function createTimetableDevice({
  slots = [{}],
  substitutions,
  ...deviceOptions
}: TimetableDeviceOptions = {}): TestDevice {
  const device = createTestDevice(deviceOptions);
  const { server } = device;
  const timetable = buildTimetable(slots, substitutions);
  server.putRecord('periodSchedules', { ...buildSyncedFields(CLASS_ID, CLASS_ID), periods: timetable.periodTimes });
  Object.values(timetable.subjectsById).forEach((subject) => server.putRecord('subjects', subject));
  timetable.slots.forEach((slot) => server.putRecord('timetableSlots', slot));
  timetable.substitutions.forEach((substitution) => server.putRecord('substitutions', substitution));
  return device;
}
