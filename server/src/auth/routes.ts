import { z } from 'zod';
import { getIpAddress } from '../http/requestInput.ts';
import { definePublicRoute, defineRoute, type Route } from '../http/route.ts';
import { signIn, signUp } from './accounts.ts';
import { requestVerificationMail, verifyEmail } from './emailVerification.ts';
import { signInWithFacebook } from './facebookSignIn.ts';
import { requestPasswordReset, resetPassword } from './passwordReset.ts';
import {
  authResultSchema,
  emailSchema,
  facebookSignInSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from './schemas.ts';
import { endSession } from './sessions.ts';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/sign-up',
    operationId: 'signUp',
    summary: 'Create an account and a session, and send the verification mail',
    body: signUpSchema,
    response: authResultSchema,
    status: 201,
    handle: ({ context, body, request }) => signUp(context, body, getIpAddress(request)),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/sign-in',
    operationId: 'signIn',
    summary: 'Create a session from an e-mail address and a password',
    body: signInSchema,
    response: authResultSchema,
    handle: ({ context, body, request }) => signIn(context, body, getIpAddress(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: "End the caller's session",
    handle: ({ context }) => endSession(context, context.sessionId),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-reset-requests',
    operationId: 'requestPasswordReset',
    summary: 'Mail a reset code if the e-mail address has an account',
    body: z.strictObject({ email: emailSchema }),
    handle: ({ context, body, request }) => requestPasswordReset(context, body.email, getIpAddress(request)),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-resets',
    operationId: 'resetPassword',
    summary: 'Set a new password with a reset code, and end all other sessions',
    body: passwordResetSchema,
    response: authResultSchema,
    handle: ({ context, body, request }) => resetPassword(context, body, getIpAddress(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/email-verification-requests',
    operationId: 'requestVerificationMail',
    summary: 'Send the verification mail again',
    handle: ({ context }) => requestVerificationMail(context),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/email-verifications',
    operationId: 'verifyEmail',
    summary: 'Verify an e-mail address with the token from the verification mail',
    body: z.strictObject({ token: z.string().max(100) }),
    handle: ({ context, body }) => verifyEmail(context, body.token),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/facebook',
    operationId: 'signInWithFacebook',
    summary: 'Create a session, and on first use an account, from a Facebook access token',
    body: facebookSignInSchema,
    response: authResultSchema,
    handle: ({ context, body, request }) => signInWithFacebook(context, body, getIpAddress(request)),
  }),
];
