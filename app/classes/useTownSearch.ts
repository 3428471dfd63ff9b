import { useState } from 'react';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useSession } from '@/stores/session';
import { useRequest, type RequestState } from '../shell/useRequest';

export const MIN_TOWN_QUERY_LENGTH = 2;

type Towns = Schemas['Town'][];

/** While a search is loading, `data` holds the previous result, so that the list does not flicker with each letter. */
export function useTownSearch(query: string): RequestState<Towns> {
  const { api } = useSession();
  const [latestTowns, setLatestTowns] = useState<Towns>();
  const request = useRequest(query, async () => {
    if (query.length < MIN_TOWN_QUERY_LENGTH) {
      return [];
    }
    const { towns } = await unwrapData(api.GET('/towns', { params: { query: { query } } }));
    return towns;
  });
  if (request.data && request.data !== latestTowns) {
    setLatestTowns(request.data);
  }
  return { ...request, data: latestTowns };
}
