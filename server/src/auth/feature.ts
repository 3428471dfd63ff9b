import type { Feature } from '../feature.ts';
import { defineInternalData, definePersonalData } from '../userData/handlers.ts';
import { userCollection } from './collections.ts';
import { sendVerificationMailJob } from './emailVerification.ts';
import { purgeMailTokensJob } from './mailTokens.ts';
import { sendPasswordResetMailJob } from './passwordReset.ts';
import { authRoutes } from './routes.ts';
import { purgeSessionsJob } from './sessions.ts';
import { mailTokens } from './tables.ts';

export const authFeature: Feature = {
  routes: authRoutes,
  collections: [userCollection],
  jobs: [sendVerificationMailJob, sendPasswordResetMailJob, purgeSessionsJob, purgeMailTokensJob],
  userData: [definePersonalData(userCollection), defineInternalData(mailTokens)],
};
