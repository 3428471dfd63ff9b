import type { CollectionName, SyncedRecord } from '../api/types';

export const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface ChangeMessage {
  type: string;
  collection: CollectionName;
  record: SyncedRecord;
}

export interface HeartbeatMessage {
  type: 'heartbeat';
  /** The current revision by scope id. */
  revisions: Record<string, number>;
}

export type SocketMessage = ChangeMessage | HeartbeatMessage;

export interface SocketOptions {
  classId: string;
  token: string;
  onMessage: (message: SocketMessage) => void;
  onClose: (code: number) => void;
}

export interface SocketFactory {
  /** The returned function closes the socket, after which no handler is called. */
  connect(options: SocketOptions): () => void;
}
