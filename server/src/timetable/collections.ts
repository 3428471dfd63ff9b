import { defineCollection } from '../sync/collection.ts';
import { periodScheduleSchema, timetableSlotSchema } from './schemas.ts';
import { periodSchedules, timetableSlots } from './tables.ts';

export const timetableSlotCollection = defineCollection({
  name: 'timetableSlots',
  eventType: 'timetableSlot.changed',
  scopeTypes: ['class'],
  table: timetableSlots,
  schema: timetableSlotSchema,
  toRecord: (row) => row,
});

export const periodScheduleCollection = defineCollection({
  name: 'periodSchedules',
  eventType: 'periodSchedule.changed',
  scopeTypes: ['class'],
  table: periodSchedules,
  schema: periodScheduleSchema,
  toRecord: (row) => row,
});
