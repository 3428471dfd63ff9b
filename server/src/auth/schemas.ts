import { z } from 'zod';
import { textSchema } from '../http/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { AUTH_PROVIDERS, LOCALES } from './tables.ts';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const passwordSchema = z.string().min(1).max(200);
export const newPasswordSchema = passwordSchema.min(8);
export const displayNameSchema = textSchema.trim().min(1).max(40);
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
  acceptedTerms: z.literal(true),
  locale: localeSchema.default('de'),
});

export const signInSchema = z.strictObject({ email: emailSchema, password: passwordSchema });

export const passwordResetSchema = z.strictObject({
  email: emailSchema,
  code: z.string().max(40),
  password: newPasswordSchema,
});

export const profilePatchSchema = z.strictObject({ locale: localeSchema.optional() });

export type User = z.infer<typeof userSchema>;
export type AuthResult = z.infer<typeof authResultSchema>;
export type SignUpInput = z.infer<typeof signUpSchema>;
export type SignInInput = z.infer<typeof signInSchema>;
export type PasswordResetInput = z.infer<typeof passwordResetSchema>;
export type ProfilePatch = z.infer<typeof profilePatchSchema>;
