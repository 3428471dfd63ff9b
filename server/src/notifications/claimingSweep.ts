import { addSeconds } from 'date-fns/addSeconds';
import type { Database } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Sweep } from '../jobs/job.ts';
import { runWrite } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';

const INTERVAL_MS = 1000;
const CLAIM_SECONDS = 60;
// Leaves most of the connection pool to requests.
const WORKER_COUNT = 4;

interface ClaimingSweep {
  name: string;
  /** Reserves a batch of due rows against other processes until `claimedUntil`, and returns their users' ids. */
  claimDueRows(db: Database, now: Date, claimedUntil: Date): Promise<{ userId: string }[]>;
  /** Runs under the user's scope lock and must read the rows again there: that, not the claim, prevents duplicates. */
  processUser(write: Write, userId: string): Promise<void>;
}

/** Declares a sweep that several processes share. After a failure or crash, the claim expires and the rows are retried. */
export function defineClaimingSweep(sweep: ClaimingSweep): Sweep {
  async function runWorker(dependencies: Dependencies, remainingUserIds: Iterable<string>): Promise<void> {
    for (const userId of remainingUserIds) {
      await runWrite(dependencies, [userId], (write) => sweep.processUser(write, userId)).catch((error: unknown) =>
        dependencies.logger.error({ error, sweep: sweep.name }, 'Sweep failed for one user'),
      );
    }
  }

  async function runBatches(dependencies: Dependencies): Promise<void> {
    const now = dependencies.clock.now();
    const claimedRows = await sweep.claimDueRows(dependencies.db, now, addSeconds(now, CLAIM_SECONDS));
    if (claimedRows.length === 0) {
      return;
    }
    // The workers share one iterator, so each user is processed once.
    const remainingUserIds = new Set(claimedRows.map(({ userId }) => userId)).values();
    await Promise.all(Array.from({ length: WORKER_COUNT }, () => runWorker(dependencies, remainingUserIds)));
    await runBatches(dependencies);
  }

  return { name: sweep.name, intervalMs: INTERVAL_MS, run: runBatches };
}
