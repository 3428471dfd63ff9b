import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs `work` with a path in a private directory, which is removed afterwards with every file beside that path. */
export async function withTemporaryPath<Result>(work: (path: string) => Promise<Result>): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'ranzen-transfer-'));
  return work(join(directory, 'file')).finally(() => rm(directory, { recursive: true }));
}
