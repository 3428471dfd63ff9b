import { useEffect, useEffectEvent, useState } from 'react';

interface Outcome<Data> {
  data?: Data;
  error?: unknown;
}

export interface RequestState<Data> extends Outcome<Data> {
  isLoading: boolean;
  retry: () => void;
}

/** Calls `fetchData` on mount and whenever `key` changes. Use `useResource` for a result that must work offline. */
export function useRequest<Data>(key: string, fetchData: () => Promise<Data>): RequestState<Data> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Data> & { requestKey: string }>();
  const requestKey = `${attemptCount}/${key}`;
  const startRequest = useEffectEvent(fetchData);

  useEffect(() => {
    let isCurrent = true;
    startRequest().then(
      (data) => isCurrent && setOutcome({ requestKey, data }),
      (error: unknown) => isCurrent && setOutcome({ requestKey, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [requestKey]);

  const currentOutcome = outcome?.requestKey === requestKey ? outcome : undefined;
  return {
    data: currentOutcome?.data,
    error: currentOutcome?.error,
    isLoading: !currentOutcome,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
