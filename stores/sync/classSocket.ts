import type { Clock } from '@/services/clock';
import { UNAUTHORIZED_CLOSE_CODE, type SocketFactory, type SocketMessage } from '@/services/socket/types';
import { createBackoff, type Backoff } from './concurrency';

// The server sends a heartbeat on connect and then every 25 s.
const SILENCE_TIMEOUT_MS = 60_000;

interface ClassSocketOptions {
  socket: SocketFactory;
  clock: Clock;
  token: string;
  onMessage: (message: SocketMessage) => void;
  onConnectionChange: (isConnected: boolean) => void;
  onUnauthorized: () => void;
}

/** One class's WebSocket, reconnecting with back-off. It counts as connected from its first message. */
export class ClassSocket {
  isConnected = false;
  private readonly backoff: Backoff;
  private closeSocket: (() => void) | undefined;
  private cancelSilenceTimer: (() => void) | undefined;

  constructor(
    private readonly classId: string,
    private readonly options: ClassSocketOptions,
  ) {
    this.backoff = createBackoff(options.clock, () => this.connect());
  }

  /** Connects at once, unless a connection is open or opening. */
  connect(): void {
    if (this.closeSocket) {
      return;
    }
    this.restartSilenceTimer();
    this.closeSocket = this.options.socket.connect({
      classId: this.classId,
      token: this.options.token,
      onMessage: (message) => this.handleMessage(message),
      onClose: (code) => this.handleClose(code),
    });
  }

  /** Replaces the connection, which discards the events still in flight on it. */
  reconnect(): void {
    this.disconnect();
    this.connect();
  }

  stop(): void {
    this.backoff.reset();
    this.disconnect();
  }

  private disconnect(): void {
    this.cancelSilenceTimer?.();
    this.closeSocket?.();
    this.closeSocket = undefined;
    this.setConnected(false);
  }

  private handleMessage(message: SocketMessage): void {
    this.restartSilenceTimer();
    this.backoff.reset();
    this.setConnected(true);
    this.options.onMessage(message);
  }

  private handleClose(code?: number): void {
    this.disconnect();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.options.onUnauthorized();
    } else {
      this.backoff.schedule();
    }
  }

  private restartSilenceTimer(): void {
    this.cancelSilenceTimer?.();
    this.cancelSilenceTimer = this.options.clock.startTimer(() => this.handleClose(), SILENCE_TIMEOUT_MS);
  }

  private setConnected(isConnected: boolean): void {
    if (this.isConnected !== isConnected) {
      this.isConnected = isConnected;
      this.options.onConnectionChange(isConnected);
    }
  }
}
