import type { Queryable } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { runWrite } from './runWrite.ts';
import type { Write } from './write.ts';

/**
 * Runs a write whose scopes depend on rows that can change until the locks are held, such as a class's members.
 * It selects the scopes again under the locks, and starts over if that yields a further one.
 */
export async function runWriteOnSelectedScopes<Result>(
  dependencies: Dependencies,
  selectScopeIds: (db: Queryable) => Promise<string[]>,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  const scopeIds = new Set(await selectScopeIds(dependencies.db));
  const outcome = await runWrite(dependencies, [...scopeIds], async (write) => {
    const currentScopeIds = await selectScopeIds(write.tx);
    return currentScopeIds.every((scopeId) => scopeIds.has(scopeId)) ? { result: await work(write) } : undefined;
  });
  return outcome ? outcome.result : runWriteOnSelectedScopes(dependencies, selectScopeIds, work);
}
