import { z } from 'zod';
import { textSchema, versionSchema } from '../http/schemas.ts';
import { federalStateSchema } from '../schools/federalStates.ts';
import { latitudeSchema, longitudeSchema, schoolNameSchema, townNameSchema } from '../schools/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { ROLES } from './roles.ts';
import { MEMBER_STATUSES, RESPONSIBILITIES } from './tables.ts';

const roleSchema = z.enum(ROLES).meta({ id: 'Role' });
const responsibilitySchema = z.enum(RESPONSIBILITIES).meta({ id: 'Responsibility' });

const schoolYearSchema = z
  .string()
  .regex(/^20\d\d\/\d\d$/)
  .refine(
    (schoolYear) => Number(schoolYear.slice(2, 4)) + 1 === Number(schoolYear.slice(5)),
    'must be consecutive years, such as 2026/27',
  );

export const classSchema = syncedRecordSchema
  .extend({
    version: z.int(),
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
  .extend({
    displayName: z.string(),
    role: roleSchema,
    status: z.enum(MEMBER_STATUSES).describe('Only admins see removed; others see left'),
    responsibilities: z.array(responsibilitySchema),
    joinedAt: z.iso.datetime().nullable(),
  })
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

export const classPatchSchema = newClassSchema
  .partial()
  .extend({ version: versionSchema, joiningClosed: z.boolean().optional() })
  .meta({ id: 'ClassPatch' });

export const newSchoolYearSchema = newClassSchema
  .pick({ name: true, schoolYear: true })
  .extend({ version: versionSchema, clearsTimetable: z.boolean() });

export const inviteRoleSchema = z.enum(['member', 'parent']);

export const memberPatchSchema = z
  .strictObject({
    role: roleSchema.optional(),
    responsibilities: z.array(responsibilitySchema).max(RESPONSIBILITIES.length).optional(),
  })
  .meta({ id: 'MemberPatch' });

// The limit admits pasted text, which is answered like any other unknown code.
export const inviteCodeSchema = z.strictObject({ code: textSchema.max(1000) });

export const invitePreviewSchema = z
  .object({ className: z.string(), schoolName: z.string(), role: roleSchema })
  .meta({ id: 'InvitePreview' });

export type SchoolClass = z.infer<typeof classSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type Member = z.infer<typeof memberSchema>;
export type NewClass = z.infer<typeof newClassSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
export type ClassPatch = z.infer<typeof classPatchSchema>;
export type NewSchoolYear = z.infer<typeof newSchoolYearSchema>;
export type InviteRole = z.infer<typeof inviteRoleSchema>;
export type MemberPatch = z.infer<typeof memberPatchSchema>;
