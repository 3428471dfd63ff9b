import type { TestDevice } from './testDevice';

type Server = TestDevice['server'];

/** The requests under `/classes` that can change data, in the order sent. */
export function listClassWrites({ requests }: Server): Server['requests'] {
  return requests.filter(({ method, path }) => method !== 'GET' && path.startsWith('/classes'));
}
