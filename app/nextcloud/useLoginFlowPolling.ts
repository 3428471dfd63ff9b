import { useEffect, useState } from 'react';
import { unwrapData } from '@/services/api/apiClient';
import { hasErrorCode, NetworkError } from '@/services/api/errors';
import { useFileTransfers } from '@/stores/files';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { getErrorMessage } from '../shell/errorMessages';

const POLL_INTERVAL_MS = 2000;
const TRANSIENT_ERROR_CODES = ['nextcloud_unavailable', 'nextcloud_timeout'];

// A phone cuts the app's connections while the user is in the browser.
function isTransient(error: unknown): boolean {
  return error instanceof NetworkError || TRANSIENT_ERROR_CODES.some((code) => hasErrorCode(error, code));
}

/** Polls until the link is in the cache. Returns the message of the error that ended the flow, if any. */
export function useLoginFlowPolling(): string | undefined {
  const { api, sync } = useSession();
  const { clock } = useServices();
  const { slowRequestOptions } = useFileTransfers();
  const [pollCount, setPollCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    const scheduleNextPoll = (): void => setPollCount(pollCount + 1);

    async function pollOnce(): Promise<void> {
      const { link } = await unwrapData(api.POST('/nextcloud/login-flow/poll', { ...slowRequestOptions }));
      if (link) {
        await sync.cacheResponse('nextcloudLinks', Promise.resolve(link));
      } else {
        scheduleNextPoll();
      }
    }

    function handleError(error: unknown): void {
      if (isTransient(error)) {
        scheduleNextPoll();
      } else {
        setErrorMessage(getErrorMessage(error));
      }
    }

    return clock.startTimer(() => void pollOnce().catch(handleError), POLL_INTERVAL_MS);
  }, [api, clock, pollCount, slowRequestOptions, sync]);

  return errorMessage;
}
