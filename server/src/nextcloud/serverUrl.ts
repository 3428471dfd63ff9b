import { NextcloudError } from './errors.ts';

// Users paste whichever Nextcloud page or WebDAV URL they have at hand.
const ROUTE_SUFFIX = /\/(index\.php|remote\.php|apps|login|settings)(\/.*)?$/;

/** Returns the base URL of the installation, which can have a sub-path, without a trailing slash. */
export function normalizeServerUrl(input: string): string {
  const url = URL.parse(/^\w+:\/\//.test(input) ? input : `https://${input}`);
  if (!url?.protocol.startsWith('http')) {
    throw new NextcloudError('nextcloud_invalid_url');
  }
  return url.origin + url.pathname.replace(ROUTE_SUFFIX, '').replace(/\/+$/, '');
}
