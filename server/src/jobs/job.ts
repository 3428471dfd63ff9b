import type { Dependencies } from '../dependencies.ts';

/** Background work. A failed run is retried, so `run` must be idempotent. Payloads hold ids, never user text. */
export interface Job<Payload extends object = object> {
  name: string;
  cron?: string;
  /** Workers per process; 1 by default. A slow run delays only the later batches of its own worker. */
  workerCount?: number;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Work that every process repeats on a timer. `run` must tolerate concurrent runs in other processes. */
export interface Sweep {
  name: string;
  intervalMs: number;
  run(dependencies: Dependencies): Promise<void>;
}

/** Declares a job that one process runs on the schedule `cron`, in SCHOOL_TIME_ZONE. */
export function defineCronJob(name: string, cron: string, run: (dependencies: Dependencies) => Promise<void>): Job {
  return { name, cron, run };
}
