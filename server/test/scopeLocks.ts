import { vi } from 'vitest';
import { runWrite } from '../src/sync/runWrite.ts';
import type { Write } from '../src/sync/write.ts';
import type { TestServer } from './testServer.ts';

const LOCK_WAIT_TIMEOUT_MS = 15_000;

async function isWaitingForLock({ dependencies }: TestServer): Promise<boolean> {
  const { rows } = await dependencies.db.$client.query(
    "select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

/** Commits `work` after `request` has made its unlocked reads, and before it gets one of the locks on `scopeIds`. */
export async function commitDuringRequest<Response>(
  server: TestServer,
  request: PromiseLike<Response>,
  scopeIds: string[],
  work: (write: Write) => Promise<unknown>,
): Promise<Response> {
  const { pendingResponse } = await runWrite(server.dependencies, scopeIds, async (write) => {
    await work(write);
    const pendingResponse = Promise.resolve(request);
    await vi.waitUntil(() => isWaitingForLock(server), LOCK_WAIT_TIMEOUT_MS);
    return { pendingResponse };
  });
  return pendingResponse;
}
