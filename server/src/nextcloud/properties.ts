import { posix } from 'node:path';
import { parseXML } from 'webdav';
import { z } from 'zod';
import type { DavClient } from './davClient.ts';
import { NextcloudError, requireDavStatus } from './errors.ts';

const PROPFIND_BODY = `<?xml version="1.0" encoding="UTF-8"?>
<d:propfind xmlns:d="DAV:" xmlns:oc="http://owncloud.org/ns">
  <d:prop><d:resourcetype/><d:getcontentlength/><oc:fileid/></d:prop>
</d:propfind>`;

const propertiesSchema = z.object({
  resourcetype: z.object({ collection: z.unknown().optional() }).catch({}),
  getcontentlength: z.int().catch(0),
  fileid: z.int().nullable().catch(null),
});

export interface DavResource {
  /** The decoded URL path without a trailing slash. */
  urlPath: string;
  isDirectory: boolean;
  sizeBytes: number;
  fileId: string | null;
}

function decodeUrlPath(href: string, baseUrl: string): string {
  return posix.resolve('/', decodeURIComponent(new URL(href, baseUrl).pathname));
}

async function parseMultistatus(xml: string, rootUrl: string): Promise<DavResource[]> {
  const { multistatus } = await parseXML(xml);
  return multistatus.response
    .filter(({ propstat }) => propstat)
    .map(({ href, propstat }) => {
      const { resourcetype, getcontentlength, fileid } = propertiesSchema.parse(propstat?.prop);
      return {
        urlPath: decodeUrlPath(href, rootUrl),
        isDirectory: resourcetype.collection !== undefined,
        sizeBytes: getcontentlength,
        fileId: fileid === null ? null : String(fileid),
      };
    });
}

/** Returns the resource at `path` and, with `depth` 1, its children. Returns none if `path` does not exist. */
export async function findResources(client: DavClient, path: string, depth: 0 | 1): Promise<DavResource[]> {
  const headers = { depth: String(depth), 'content-type': 'application/xml; charset=utf-8' };
  const { status, body } = await client.sendRequest(path, { method: 'PROPFIND', headers, body: PROPFIND_BODY });
  if (status === 404) {
    return [];
  }
  requireDavStatus(status, [207]);
  return parseMultistatus(body.toString(), client.rootUrl).catch(() => {
    throw new NextcloudError('nextcloud_invalid_response');
  });
}
