import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Dependencies, UserContext } from '../dependencies.ts';
import type { OutboundResponse } from '../outbound/outboundClient.ts';
import { NextcloudError } from './errors.ts';
import { decryptCredentials, discardPassword, findLink, getLink } from './links.ts';
import { buildAuthorization, sendNextcloudRequest, type NextcloudRequest } from './requests.ts';
import type { NextcloudLinkRow } from './tables.ts';

const LOCK_RETRY_DELAYS_MS = [200, 800];

interface DavRequest extends Omit<NextcloudRequest, 'url'> {
  /** Called for each attempt, because a stream can be sent only once. */
  openBody?: () => Readable;
}

/** WebDAV access to the files of one linked account. */
export interface DavClient {
  rootUrl: string;
  sendRequest(path: string, request: DavRequest): Promise<OutboundResponse>;
}

function createDavClient(dependencies: Dependencies, link: NextcloudLinkRow, isOwner: boolean): DavClient {
  const authorization = buildAuthorization(decryptCredentials(dependencies, link));
  const rootUrl = `${link.serverUrl}/remote.php/dav/files/${encodeURIComponent(link.davUserId)}`;

  async function sendOnce(path: string, { openBody, ...request }: DavRequest): Promise<OutboundResponse> {
    const url = rootUrl + path.split('/').map(encodeURIComponent).join('/');
    const headers = { ...request.headers, authorization };
    const body = openBody?.();
    const response = await sendNextcloudRequest(dependencies, { body, ...request, url, headers }).finally(() =>
      body?.destroy(),
    );
    if (response.status === 401) {
      await discardPassword(dependencies, link);
      throw new NextcloudError(isOwner ? 'nextcloud_relink_required' : 'nextcloud_owner_not_linked');
    }
    return response;
  }

  async function sendRequest(path: string, request: DavRequest): Promise<OutboundResponse> {
    for (const delayMs of LOCK_RETRY_DELAYS_MS) {
      const response = await sendOnce(path, request);
      if (response.status !== 423) {
        return response;
      }
      await sleep(delayMs);
    }
    return sendOnce(path, request);
  }

  return { rootUrl, sendRequest };
}

/** Opens the caller's Nextcloud, or that of `ownerId` in order to fetch a file that they attached. */
export async function openDavClient(context: UserContext, ownerId = context.userId): Promise<DavClient> {
  if (ownerId === context.userId) {
    return createDavClient(context, await getLink(context.db, ownerId), true);
  }
  const link = await findLink(context.db, ownerId);
  if (!link?.encryptedAppPassword) {
    throw new NextcloudError('nextcloud_owner_not_linked');
  }
  return createDavClient(context, link, false);
}
