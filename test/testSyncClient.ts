import { createApiClient } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { selectRecords } from '@/stores/sync/selectors';
import { createSyncClient, type SyncClient, type SyncClientOptions } from '@/stores/sync/syncClient';
import type { MutationInput } from '@/stores/sync/types';
import { CLASS_ID, USER_ID } from './builders';
import type { TestDevice } from './testDevice';

/** Lets pending requests and storage writes finish. The fakes need no timers for that. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function startSyncClient(
  { services }: TestDevice,
  overrides: Partial<SyncClientOptions> = {},
): Promise<SyncClient> {
  const client = createSyncClient({
    ...services,
    userId: USER_ID,
    token: 'token',
    api: createApiClient(services),
    onUnauthorized: () => {},
    ...overrides,
  });
  await client.start();
  await flushPromises();
  return client;
}

export async function enqueueMutations(client: SyncClient, ...mutations: MutationInput[]): Promise<void> {
  for (const mutation of mutations) {
    await client.enqueueMutation(mutation);
  }
  await flushPromises();
}

export function listTasks(client: SyncClient): Schemas['Task'][] {
  return selectRecords(client.store.getState().scopes, 'tasks', CLASS_ID);
}

export function buildTaskCreation(id: string, title = 'New'): MutationInput {
  return {
    kind: 'create',
    collection: 'tasks',
    scopeId: CLASS_ID,
    recordId: id,
    path: '/tasks',
    body: { id, classId: CLASS_ID, title },
  };
}

export function buildTaskUpdate(id: string, baseVersion: number, body: MutationInput['body']): MutationInput {
  return {
    kind: 'update',
    collection: 'tasks',
    scopeId: CLASS_ID,
    recordId: id,
    path: `/tasks/${id}`,
    baseVersion,
    body,
  };
}

export function buildDoneStatus(taskId: string): MutationInput {
  return {
    kind: 'put',
    collection: 'taskStatuses',
    scopeId: USER_ID,
    recordId: taskId,
    path: `/tasks/${taskId}/status`,
    body: { done: true },
    requiredRecordId: taskId,
  };
}
