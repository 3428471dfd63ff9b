import type { JobResult } from 'pg-boss';
import type { Dependencies } from '../dependencies.ts';
import { SCHOOL_TIME_ZONE } from '../time/plainDate.ts';
import type { Job, Sweep } from './job.ts';

const WORK_OPTIONS = { batchSize: 10, burstWhenBatchFull: true, perJobResults: true } as const;

async function runJob(dependencies: Dependencies, job: Job, id: string, payload: object): Promise<JobResult> {
  try {
    await job.run(dependencies, payload);
    return { id, status: 'completed' };
  } catch (error) {
    dependencies.logger.error({ error, job: job.name }, 'Job failed');
    return { id, status: 'failed' };
  }
}

export async function startJobWorkers(dependencies: Dependencies): Promise<void> {
  const { jobQueue, registry } = dependencies;
  for (const job of registry.jobs) {
    const options = { ...WORK_OPTIONS, localConcurrency: job.workerCount ?? 1 };
    await jobQueue.work<object, void, typeof options>(job.name, options, (batch) =>
      Promise.all(batch.map(({ id, data }) => runJob(dependencies, job, id, data))),
    );
    if (job.cron) {
      await jobQueue.schedule(job.name, job.cron, {}, { tz: SCHOOL_TIME_ZONE });
    }
  }
}

/** Repeats `sweep` without overlapping runs. The returned function stops it and waits for the current run. */
export function startSweep(dependencies: Dependencies, sweep: Sweep): () => Promise<void> {
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= sweep
      .run(dependencies)
      .catch((error: unknown) => dependencies.logger.error({ error, sweep: sweep.name }, 'Sweep failed'))
      .finally(() => (currentRun = undefined));
  }, sweep.intervalMs);

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
