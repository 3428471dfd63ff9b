import { ApiError } from '../http/errors.ts';
import type { OutboundFailure } from '../outbound/outboundClient.ts';

const FAILED_DEPENDENCY = 424;

const FAILURES = {
  nextcloud_invalid_url: [400, 'serverUrl must be a public https:// URL'],
  nextcloud_wrong_password: [400, 'Nextcloud rejected username or appPassword'],
  nextcloud_not_linked: [409, 'The account has no Nextcloud link'],
  nextcloud_relink_required: [409, 'Nextcloud has revoked the app password'],
  nextcloud_owner_not_linked: [409, "The owner's Nextcloud that holds the file is no longer linked"],
  nextcloud_login_expired: [410, 'No login flow is pending'],
  nextcloud_file_gone: [410, 'The file or directory no longer exists in Nextcloud'],
  nextcloud_invalid_response: [FAILED_DEPENDENCY, 'The response is not that of a Nextcloud server'],
  nextcloud_invalid_name: [FAILED_DEPENDENCY, 'Nextcloud rejected the file name'],
  nextcloud_forbidden: [FAILED_DEPENDENCY, 'Nextcloud denied the permission, path or content'],
  nextcloud_size_limit: [FAILED_DEPENDENCY, "The file exceeds Nextcloud's size limit"],
  nextcloud_response_too_large: [FAILED_DEPENDENCY, 'The file or directory listing exceeds the size limit'],
  nextcloud_locked: [FAILED_DEPENDENCY, 'The file is locked in Nextcloud'],
  nextcloud_throttled: [FAILED_DEPENDENCY, 'Requests to this Nextcloud are suspended after status 429'],
  nextcloud_quota_exceeded: [FAILED_DEPENDENCY, 'The Nextcloud quota is exceeded'],
  nextcloud_unavailable: [FAILED_DEPENDENCY, 'Nextcloud is unreachable or reported a server error'],
  nextcloud_timeout: [FAILED_DEPENDENCY, 'Nextcloud did not answer within the timeout'],
} as const;

export type NextcloudFailure = keyof typeof FAILURES;

const FAILURES_BY_STATUS: Record<number, NextcloudFailure> = {
  400: 'nextcloud_invalid_name',
  403: 'nextcloud_forbidden',
  404: 'nextcloud_file_gone',
  413: 'nextcloud_size_limit',
  415: 'nextcloud_forbidden',
  423: 'nextcloud_locked',
  507: 'nextcloud_quota_exceeded',
};

export const FAILURES_BY_OUTBOUND_CODE: Record<OutboundFailure, NextcloudFailure> = {
  forbidden_url: 'nextcloud_invalid_url',
  timeout: 'nextcloud_timeout',
  too_large: 'nextcloud_response_too_large',
  unreachable: 'nextcloud_unavailable',
};

export class NextcloudError extends ApiError {
  constructor(code: NextcloudFailure) {
    const [status, message] = FAILURES[code];
    super(status, code, message);
  }
}

export function createUnexpectedStatusError(status: number): NextcloudError {
  return new NextcloudError(status >= 500 ? 'nextcloud_unavailable' : 'nextcloud_invalid_response');
}

export function requireDavStatus(status: number, expectedStatuses: number[]): void {
  if (expectedStatuses.includes(status)) {
    return;
  }
  const failure = FAILURES_BY_STATUS[status];
  throw failure ? new NextcloudError(failure) : createUnexpectedStatusError(status);
}
