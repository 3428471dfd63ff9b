import type { SyncClient } from './sync/syncClient';
import type { Mutation } from './sync/types';

/** Discards the newest first, because removing a rejected mutation lets the later ones be sent. */
export async function discardMutations(sync: SyncClient, mutations: Mutation[]): Promise<void> {
  for (const { id } of [...mutations].reverse()) {
    await sync.discardMutation(id);
  }
}
