import { randomUUID } from 'node:crypto';
import { listDeviceSessions } from '../../../src/account/deviceSessions.ts';
import { saveMailToken } from '../../../src/auth/mailTokens.ts';
import { generateCode } from '../../../src/crypto/codes.ts';
import { allowEveryone, allowSignedInUsers, type OperationTable, type Scenario } from '../operationCase.ts';

async function issueMailToken({ server, user }: Scenario, purpose: 'verifyEmail' | 'resetPassword'): Promise<string> {
  const token = generateCode();
  const expiresAt = new Date('2028-01-01');
  await saveMailToken(server.dependencies.db, token, { purpose, userId: user.id, email: user.email, expiresAt });
  return token;
}

const SIGN_UP_FIELDS = { acceptedTerms: true, locale: 'en', deviceName: 'Phone' };

export const accountCases: OperationTable = {
  getHealth: { statuses: allowEveryone(200) },
  getOperator: { statuses: allowEveryone(200) },
  signUp: {
    statuses: allowEveryone(201),
    buildRequest: ({ user: { password } }) => ({
      body: { ...SIGN_UP_FIELDS, email: `${randomUUID()}@example.org`, password, displayName: 'Mia' },
    }),
  },
  signIn: {
    statuses: allowEveryone(200),
    buildRequest: ({ user: { email, password } }) => ({ body: { email, password, deviceName: 'Phone' } }),
  },
  signInWithFacebook: {
    statuses: allowEveryone(200),
    buildRequest: () => ({ body: { ...SIGN_UP_FIELDS, accessToken: `fake.${randomUUID()}` } }),
  },
  signOut: { statuses: allowSignedInUsers(204) },
  requestPasswordReset: {
    statuses: allowEveryone(204),
    buildRequest: ({ user: { email } }) => ({ body: { email } }),
  },
  resetPassword: {
    statuses: allowEveryone(200),
    async buildRequest(scenario) {
      const { email, password } = scenario.user;
      return { body: { email, password, code: await issueMailToken(scenario, 'resetPassword'), deviceName: 'Phone' } };
    },
  },
  requestVerificationMail: { statuses: allowSignedInUsers(204) },
  verifyEmail: {
    statuses: allowEveryone(204),
    buildRequest: async (scenario) => ({ body: { token: await issueMailToken(scenario, 'verifyEmail') } }),
  },
  updateProfile: {
    statuses: allowSignedInUsers(200),
    buildRequest: () => ({ body: { displayName: 'Mia', locale: 'de' } }),
  },
  changeEmail: {
    statuses: allowSignedInUsers(200),
    buildRequest: ({ user: { password } }) => ({
      body: { email: `${randomUUID()}@example.org`, password, accessToken: 'fake.1' },
    }),
  },
  changePassword: {
    statuses: allowSignedInUsers(204),
    buildRequest: ({ user: { password } }) => ({ body: { password, newPassword: password } }),
  },
  listDeviceSessions: { statuses: allowSignedInUsers(200) },
  endSession: {
    statuses: allowSignedInUsers(204),
    async buildRequest({ server, user }) {
      const [session] = await listDeviceSessions(server.dependencies.db, user.id);
      return { params: { id: session?.id } };
    },
  },
  getUserChanges: { statuses: allowSignedInUsers(200), buildRequest: () => ({ query: { since: '0' } }) },
  exportUserData: { statuses: allowSignedInUsers(200) },
  deleteAccount: {
    statuses: allowSignedInUsers(204),
    buildRequest: ({ user: { password } }) => ({ body: { password, accessToken: 'fake.1' } }),
  },
};
