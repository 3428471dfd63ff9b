import { z } from 'zod';
import { textSchema } from '../http/schemas.ts';
import { federalStateSchema } from '../schools/federalStates.ts';
import { latitudeSchema, longitudeSchema, schoolNameSchema, townNameSchema } from '../schools/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { ROLES } from './roles.ts';
import { MEMBER_STATUSES } from './tables.ts';

const roleSchema = z.enum(ROLES).meta({ id: 'Role' });

const schoolYearSchema = z
  .string()
  .regex(/^20\d\d\/\d\d$/)
  .refine(
    (schoolYear) => Number(schoolYear.slice(2, 4)) + 1 === Number(schoolYear.slice(5)),
    'must be consecutive years, such as 2026/27',
  );

export const classSchema = syncedRecordSchema
  .extend({
    schoolId: z.uuid(),
    name: z.string(),
    schoolYear: z.string(),
    inviteCode: z.string().nullable().describe('Null for parents'),
    parentInviteCode: z.string().nullable().describe('Null unless the caller is an admin'),
    joiningClosed: z.boolean(),
    createdBy: z.uuid().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'SchoolClass' });

export const membershipSchema = syncedRecordSchema
  .extend({ userId: z.uuid(), classId: z.uuid(), role: roleSchema, joinedAt: z.iso.datetime() })
  .meta({ id: 'Membership' });

export const memberSchema = syncedRecordSchema
  .extend({ displayName: z.string(), role: roleSchema, status: z.enum(MEMBER_STATUSES) })
  .meta({ id: 'Member' });

export const newClassSchema = z.strictObject({
  name: textSchema.trim().min(1).max(30),
  schoolName: schoolNameSchema,
  schoolYear: schoolYearSchema,
  federalState: federalStateSchema,
  town: townNameSchema.optional(),
  lat: latitudeSchema.optional(),
  lon: longitudeSchema.optional(),
});

export const inviteCodeSchema = z.strictObject({ code: textSchema.max(40) });

export const invitePreviewSchema = z
  .object({ className: z.string(), schoolName: z.string(), role: roleSchema })
  .meta({ id: 'InvitePreview' });

export type SchoolClass = z.infer<typeof classSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type Member = z.infer<typeof memberSchema>;
export type NewClass = z.infer<typeof newClassSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
