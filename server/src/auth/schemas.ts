import { z } from 'zod';
import { textSchema } from '../http/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { AUTH_PROVIDERS, LOCALES } from './tables.ts';

export const MAX_DISPLAY_NAME_LENGTH = 40;

const deviceNameSchema = textSchema.trim().max(100).optional().describe('Shown in the list of signed-in devices');

export const facebookTokenSchema = textSchema.min(1).max(4000);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const passwordSchema = z.string().min(1).max(200);
export const newPasswordSchema = passwordSchema.min(8);
export const displayNameSchema = textSchema.trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);
export const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });

export const userSchema = syncedRecordSchema
  .extend({
    displayName: z.string(),
    email: z.string().nullable(),
    emailVerified: z.boolean(),
    authProvider: z.enum(AUTH_PROVIDERS),
    locale: localeSchema,
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });

export const authResultSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'AuthResult' });

export const signUpSchema = z.strictObject({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  acceptedTerms: z.literal(true).describe("The user accepts the terms, and is 16 or has a guardian's consent"),
  locale: localeSchema.default('de'),
  deviceName: deviceNameSchema,
});

export const signInSchema = z.strictObject({
  email: emailSchema,
  password: passwordSchema,
  deviceName: deviceNameSchema,
});

export const passwordResetSchema = z.strictObject({
  email: emailSchema,
  code: z.string().max(40),
  password: newPasswordSchema,
  deviceName: deviceNameSchema,
});

export const facebookSignInSchema = z.strictObject({
  accessToken: facebookTokenSchema,
  acceptedTerms: z.boolean().optional().describe('Must be true when the Facebook user has no account yet'),
  locale: localeSchema.default('de'),
  deviceName: deviceNameSchema,
});

export type User = z.infer<typeof userSchema>;
export type AuthResult = z.infer<typeof authResultSchema>;
export type SignUpInput = z.infer<typeof signUpSchema>;
export type SignInInput = z.infer<typeof signInSchema>;
export type PasswordResetInput = z.infer<typeof passwordResetSchema>;
export type FacebookSignInInput = z.infer<typeof facebookSignInSchema>;
