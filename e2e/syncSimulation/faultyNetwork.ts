import { setTimeout as sleep } from 'node:timers/promises';
import type { Fetch } from '@/services/api/apiClient';
import { openWebSocket } from '@/services/socket/openWebSocket.web';
import { createSocketFactory } from '@/services/socket/socketFactory';
import type { SocketFactory } from '@/services/socket/types';

export const FAULTS = ['none', 'dropRequest', 'lateRequest', 'loseResponse', 'lateResponse'] as const;

export type Fault = (typeof FAULTS)[number];

// Long enough for the retry and other clients' writes to overtake a late request or response.
const LATE_DELAY_MS = 40;

/** One client's connection to the real server. It applies `faults` in rotation to requests and socket events. */
export class FaultyNetwork {
  isOnline = true;
  private faultIndex = 0;
  private readonly deliveries: Promise<unknown>[] = [];

  constructor(
    private readonly apiUrl: string,
    private faults: Fault[],
    /** Sees every response of the server, including those that the client never gets. */
    private readonly observeResponse: (request: Request, response: Response) => Promise<void>,
  ) {}

  readonly fetch: Fetch = async (request) => {
    const fault = this.takeNextFault();
    if (fault === 'dropRequest') {
      throw new TypeError(fault);
    }
    const delivery = this.deliverRequest(request, fault === 'lateRequest' ? LATE_DELAY_MS : 0);
    this.deliveries.push(delivery);
    if (fault === 'lateRequest') {
      throw new TypeError(fault);
    }
    const response = await delivery;
    if (fault === 'loseResponse') {
      throw new TypeError(fault);
    }
    return fault === 'lateResponse' ? sleep(LATE_DELAY_MS, response) : response;
  };

  readonly socket: SocketFactory = {
    connect: (options) =>
      createSocketFactory(this.apiUrl, openWebSocket).connect({
        ...options,
        onMessage: (message) => {
          if (this.takeNextFault() === 'none') {
            options.onMessage(message);
          }
        },
      }),
  };

  /** Ends all faults, and waits for the late requests to arrive. */
  async removeFaults(): Promise<void> {
    this.isOnline = true;
    this.faults = [];
    await Promise.all(this.deliveries);
  }

  private takeNextFault(): Fault {
    return this.isOnline ? (this.faults[this.faultIndex++ % this.faults.length] ?? 'none') : 'dropRequest';
  }

  private async deliverRequest(request: Request, delayMs: number): Promise<Response> {
    await sleep(delayMs);
    const response = await fetch(request);
    await this.observeResponse(request, response.clone());
    return response;
  }
}
