import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import type { Dependencies, RequestContext } from '../dependencies.ts';
import { runWriteOnSelectedScopes } from '../sync/runWriteOnSelectedScopes.ts';
import { scopes } from '../sync/tables.ts';
import { confirmIdentity } from './identity.ts';
import type { IdentityProof } from './schemas.ts';

/** In one transaction: anonymizes shared records, and deletes the user with their sessions and personal records. */
export async function eraseAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { registry, changeBus } = dependencies;

  async function selectAffectedScopeIds(db: Queryable): Promise<string[]> {
    const scopeIds = [userId];
    for (const handler of registry.userData) {
      scopeIds.push(...((await handler.selectSharedScopeIds?.(db, userId)) ?? []));
    }
    return scopeIds;
  }

  for (const handler of registry.userData) {
    await handler.revokeExternalAccess?.(dependencies, userId);
  }
  await runWriteOnSelectedScopes(dependencies, selectAffectedScopeIds, async (write) => {
    // In reverse, so that features finish with a class before the classes feature may delete it.
    for (const handler of registry.userData.toReversed()) {
      await handler.erase?.(write, userId);
    }
    await write.tx.delete(scopes).where(eq(scopes.id, userId));
  });
  changeBus.invalidateScope(userId);
}

export async function deleteAccount(context: RequestContext, proof: IdentityProof): Promise<void> {
  await confirmIdentity(context, proof);
  await eraseAccount(context, context.userId);
}
