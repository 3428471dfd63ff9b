import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { decryptSecret, encryptSecret } from '../crypto/secrets.ts';
import type { UserContext } from '../dependencies.ts';
import { consumeAttempt } from '../rateLimits/rateLimits.ts';
import { NextcloudError } from './errors.ts';
import { linkAccount } from './links.ts';
import { parseJsonResponse, sendNextcloudRequest } from './requests.ts';
import { credentialSchema, serverUrlSchema, type NextcloudLink } from './schemas.ts';
import { normalizeServerUrl } from './serverUrl.ts';
import { nextcloudLoginFlows } from './tables.ts';

const FLOW_LIFETIME_MINUTES = 20;
const MAX_FLOW_STARTS = 20;

const flowSchema = z.object({
  poll: z.object({ token: credentialSchema, endpoint: serverUrlSchema }),
  login: serverUrlSchema,
});
const grantSchema = z.object({ server: serverUrlSchema, loginName: credentialSchema, appPassword: credentialSchema });

/** A response must not send the user's browser, the poll token or the password to another origin. */
function requireSameOrigin(url: string, expectedUrl: string): string {
  const parsedUrl = URL.parse(url);
  if (!parsedUrl?.href.startsWith(`${new URL(expectedUrl).origin}/`)) {
    throw new NextcloudError('nextcloud_invalid_response');
  }
  return parsedUrl.href;
}

/** Starts Login Flow v2 and returns the page on which the user grants access. */
export async function startLoginFlow(context: UserContext, serverUrl: string): Promise<string> {
  const { db, userId, clock, config } = context;
  await consumeAttempt(db, { key: `nextcloud-login-flow:${userId}`, maxAttempts: MAX_FLOW_STARTS });
  const url = `${normalizeServerUrl(serverUrl)}/index.php/login/v2`;
  const response = await sendNextcloudRequest(context, { url, method: 'POST' });
  const { poll, login } = parseJsonResponse(response, flowSchema);

  const loginUrl = requireSameOrigin(login, response.url);
  const flow = {
    userId,
    pollUrl: requireSameOrigin(poll.endpoint, response.url),
    encryptedPollToken: encryptSecret(poll.token, config.ENCRYPTION_KEY),
    expiresAt: addMinutes(clock.now(), FLOW_LIFETIME_MINUTES),
  };
  await db
    .insert(nextcloudLoginFlows)
    .values(flow)
    .onConflictDoUpdate({ target: nextcloudLoginFlows.userId, set: flow });
  return loginUrl;
}

/** Resolves to null while the user has not granted access yet. */
export async function pollLoginFlow(context: UserContext): Promise<NextcloudLink | null> {
  const { db, userId, clock, config } = context;
  const isOwnFlow = eq(nextcloudLoginFlows.userId, userId);
  const [flow] = await db
    .select()
    .from(nextcloudLoginFlows)
    .where(and(isOwnFlow, gt(nextcloudLoginFlows.expiresAt, clock.now())));
  if (!flow) {
    throw new NextcloudError('nextcloud_login_expired');
  }

  const response = await sendNextcloudRequest(context, {
    url: flow.pollUrl,
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ token: decryptSecret(flow.encryptedPollToken, config.ENCRYPTION_KEY) }).toString(),
  });
  if (response.status === 404) {
    return null;
  }
  const { server, loginName, appPassword } = parseJsonResponse(response, grantSchema);
  // Nextcloud hands out the grant exactly once.
  await db.delete(nextcloudLoginFlows).where(isOwnFlow);
  return linkAccount(context, { serverUrl: requireSameOrigin(server, flow.pollUrl), username: loginName, appPassword });
}
