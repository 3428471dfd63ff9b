import type { WebSocket } from 'ws';
import { selectActiveSessionIds } from '../auth/sessions.ts';
import { definePreparedQuery, matchAny } from '../database/preparedQuery.ts';
import type { Dependencies } from '../dependencies.ts';
import { findViewer, selectClassAccess, type Access } from './access.ts';
import { scopes } from './tables.ts';

// A client that stops reading is disconnected before its send buffer grows further.
const MAX_BUFFERED_BYTES = 1024 * 1024;

export const CloseCode = {
  invalidRequest: 4400,
  unauthorized: 4401,
  notFound: 4404,
  accessChanged: 4409,
  tooManySockets: 4429,
} as const;

export interface Subscription {
  sessionId: string;
  classId: string;
  /** The user's, the class's and the school's scope. */
  scopeIds: string[];
  /** The user's access at the handshake. The socket closes when it changes. */
  access: Access;
}

export interface Subscriber extends Subscription {
  socket: WebSocket;
  isAwaitingPong: boolean;
}

const getScopesQuery = definePreparedQuery((db) =>
  db.select().from(scopes).where(matchAny(scopes.id, 'scopeIds')).prepare('select_scopes'),
);

export function enforceBufferLimit(socket: WebSocket): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  }
}

export function encodeMessage(message: object): Buffer {
  return Buffer.from(JSON.stringify(message));
}

export function sendMessage({ socket }: Subscriber, encodedMessage: Buffer): void {
  enforceBufferLimit(socket);
  if (socket.readyState === socket.OPEN) {
    socket.send(encodedMessage, { binary: false });
  }
}

function hasAccessChanged({ access, scopeIds }: Subscriber, currentAccess: Access): boolean {
  return scopeIds.some(
    (scopeId) => findViewer(access, scopeId)?.accessTag !== findViewer(currentAccess, scopeId)?.accessTag,
  );
}

/** Closes the sockets whose session or access has ended, and sends the others their scopes' current revisions. */
export async function refreshSubscribers(dependencies: Dependencies, subscribers: Subscriber[]): Promise<void> {
  const { db } = dependencies;
  const scopeIds = [...new Set(subscribers.flatMap((subscriber) => subscriber.scopeIds))];
  const [activeSessionIds, classAccess, scopeRows] = await Promise.all([
    selectActiveSessionIds(
      dependencies,
      subscribers.map(({ sessionId }) => sessionId),
    ),
    selectClassAccess(
      db,
      subscribers.map(({ access }) => access.userId),
    ),
    getScopesQuery(db).execute({ scopeIds }),
  ]);
  const revisionsByScope = new Map(scopeRows.map(({ id, revision }) => [id, revision]));

  for (const subscriber of subscribers) {
    const { userId } = subscriber.access;
    const currentAccess = { userId, classes: classAccess.filter((entry) => entry.userId === userId) };
    if (!activeSessionIds.has(subscriber.sessionId)) {
      subscriber.socket.close(CloseCode.unauthorized);
    } else if (hasAccessChanged(subscriber, currentAccess)) {
      subscriber.socket.close(CloseCode.accessChanged);
    } else {
      const revisions = Object.fromEntries(
        subscriber.scopeIds.map((scopeId) => [scopeId, revisionsByScope.get(scopeId)]),
      );
      sendMessage(subscriber, encodeMessage({ type: 'heartbeat', revisions }));
    }
  }
}
