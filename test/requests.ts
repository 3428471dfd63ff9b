import type { TestDevice } from './testDevice';

type Server = TestDevice['server'];

function listWrites({ requests }: Server, pathPattern: RegExp): Server['requests'] {
  return requests.filter(({ method, path }) => method !== 'GET' && pathPattern.test(path));
}

export function listClassWrites(server: Server): Server['requests'] {
  return listWrites(server, /^\/classes/);
}

export function listPlanWrites(server: Server): Server['requests'] {
  return listWrites(server, /substitution|lesson-changes|subjects/);
}

/** The body of the latest request whose path ends with `pathSuffix`. */
export function getLastBody({ requests }: Server, pathSuffix: string): unknown {
  return requests.filter(({ path }) => path.endsWith(pathSuffix)).at(-1)?.body;
}
