import { z } from 'zod';
import {
  displayNameSchema,
  emailSchema,
  facebookTokenSchema,
  localeSchema,
  newPasswordSchema,
  passwordSchema,
} from '../auth/schemas.ts';

/** The account's password, or a fresh Facebook token for a Facebook account. */
export const identityProofSchema = z
  .strictObject({ password: passwordSchema.optional(), accessToken: facebookTokenSchema.optional() })
  .meta({ id: 'IdentityProof' });

export const profilePatchSchema = z.strictObject({
  displayName: displayNameSchema.optional(),
  locale: localeSchema.optional(),
});

export const emailChangeSchema = z.strictObject({ ...identityProofSchema.shape, email: emailSchema });

export const passwordChangeSchema = z.strictObject({ password: passwordSchema, newPassword: newPasswordSchema });

export const deviceSessionSchema = z
  .object({
    id: z.uuid(),
    deviceName: z.string().nullable(),
    createdAt: z.iso.datetime(),
    lastUsedAt: z.iso.datetime(),
    current: z.boolean(),
  })
  .meta({ id: 'DeviceSession' });

export type IdentityProof = z.infer<typeof identityProofSchema>;
export type ProfilePatch = z.infer<typeof profilePatchSchema>;
export type EmailChange = z.infer<typeof emailChangeSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
