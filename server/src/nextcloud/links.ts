import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { decryptSecret, encryptSecret } from '../crypto/secrets.ts';
import type { Queryable } from '../database/database.ts';
import type { Dependencies, UserContext } from '../dependencies.ts';
import { consumeAttempt } from '../rateLimits/rateLimits.ts';
import { selectRowsById } from '../sync/collection.ts';
import { runWrite, writeRecord } from '../sync/runWrite.ts';
import { nextcloudLinkCollection } from './collections.ts';
import { NextcloudError } from './errors.ts';
import { buildAuthorization, parseJsonResponse, sendNextcloudRequest, type NextcloudRequest } from './requests.ts';
import { credentialSchema, type NextcloudCredentials, type NextcloudLink } from './schemas.ts';
import { normalizeServerUrl } from './serverUrl.ts';
import { nextcloudLinks, type NextcloudLinkRow } from './tables.ts';

// Nextcloud blocks our IP address for all users after 10 failures in 30 minutes; the limiter's window is 15.
const MAX_PASSWORD_ATTEMPTS = 4;
const REVOCATION_TIMEOUT_MS = 5000;

const ERASED_LINK = { serverUrl: '', username: '', davUserId: '', encryptedAppPassword: null, storesUploads: false };

const ocsUserSchema = z.object({ ocs: z.object({ data: z.object({ id: credentialSchema }) }) });

function buildOcsRequest(credentials: NextcloudCredentials, path: string): NextcloudRequest {
  return {
    url: `${credentials.serverUrl}/ocs/${path}`,
    headers: { authorization: buildAuthorization(credentials), 'ocs-apirequest': 'true', accept: 'application/json' },
  };
}

export async function findLink(db: Queryable, userId: string): Promise<NextcloudLinkRow | undefined> {
  const links = await selectRowsById(db, nextcloudLinkCollection, userId, [userId]);
  return links.find(({ deleted }) => !deleted);
}

export async function getLink(db: Queryable, userId: string): Promise<NextcloudLinkRow> {
  const link = await findLink(db, userId);
  if (!link) {
    throw new NextcloudError('nextcloud_not_linked');
  }
  return link;
}

export function decryptCredentials({ config }: Dependencies, link: NextcloudLinkRow): NextcloudCredentials {
  if (link.encryptedAppPassword === null) {
    throw new NextcloudError('nextcloud_relink_required');
  }
  const appPassword = decryptSecret(link.encryptedAppPassword, config.ENCRYPTION_KEY);
  return { serverUrl: link.serverUrl, username: link.username, appPassword };
}

export function saveLink(
  context: UserContext,
  { serverUrl, username, appPassword }: NextcloudCredentials,
  davUserId: string,
): Promise<NextcloudLink> {
  const { userId, config } = context;
  const encryptedAppPassword = encryptSecret(appPassword, config.ENCRYPTION_KEY);
  const link = { id: userId, scopeId: userId, deleted: false, serverUrl, username, davUserId, encryptedAppPassword };
  return writeRecord(context, nextcloudLinkCollection, [userId], (write) =>
    write.upsert(nextcloudLinkCollection, link),
  );
}

/** Checks `input` against Nextcloud and stores it. */
export async function linkAccount(context: UserContext, input: NextcloudCredentials): Promise<NextcloudLink> {
  const credentials = { ...input, serverUrl: normalizeServerUrl(input.serverUrl) };
  const response = await sendNextcloudRequest(context, buildOcsRequest(credentials, 'v1.php/cloud/user'));
  if (response.status === 401) {
    throw new NextcloudError('nextcloud_wrong_password');
  }
  return saveLink(context, credentials, parseJsonResponse(response, ocsUserSchema).ocs.data.id);
}

export async function linkWithPassword(context: UserContext, input: NextcloudCredentials): Promise<NextcloudLink> {
  await consumeAttempt(context.db, { key: `nextcloud-password:${context.userId}`, maxAttempts: MAX_PASSWORD_ATTEMPTS });
  return linkAccount(context, input);
}

export function updateLink(context: UserContext, patch: Partial<NextcloudLinkRow>): Promise<NextcloudLink> {
  return writeRecord(context, nextcloudLinkCollection, [context.userId], async (write) =>
    write.update(nextcloudLinkCollection, await getLink(write.tx, context.userId), patch),
  );
}

async function sendRevocation(dependencies: Dependencies, link: NextcloudLinkRow): Promise<void> {
  const request = buildOcsRequest(decryptCredentials(dependencies, link), 'v2.php/core/apppassword');
  await sendNextcloudRequest(dependencies, { ...request, method: 'DELETE', timeoutMs: REVOCATION_TIMEOUT_MS });
}

/** Never rejects, because the caller deletes our copy of the password either way. */
export async function revokeAppPassword(dependencies: Dependencies, link: NextcloudLinkRow | undefined): Promise<void> {
  if (link?.encryptedAppPassword) {
    await Promise.allSettled([sendRevocation(dependencies, link)]);
  }
}

export async function unlinkAccount(context: UserContext): Promise<NextcloudLink> {
  const link = await getLink(context.db, context.userId);
  const tombstone = await updateLink(context, { ...ERASED_LINK, deleted: true });
  await revokeAppPassword(context, link);
  return tombstone;
}

/** Discards the password of `link`, unless the user has stored a new one in the meantime. */
export async function discardPassword(dependencies: Dependencies, link: NextcloudLinkRow): Promise<void> {
  const hasSamePassword = eq(nextcloudLinks.encryptedAppPassword, link.encryptedAppPassword ?? '');
  await runWrite(dependencies, [link.scopeId], (write) =>
    write.updateWhere(nextcloudLinkCollection, link.scopeId, hasSamePassword, { encryptedAppPassword: null }),
  );
}
