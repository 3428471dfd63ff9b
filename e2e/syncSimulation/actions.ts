import { randomUUID } from 'node:crypto';
import { isRejected, selectRecordsById } from '@/stores/sync/selectors';
import type { MutationInput } from '@/stores/sync/types';
import type { TestClass } from '../support/testData';
import type { SimulatedDevice } from './simulatedDevice';

/** `choice` is a random number that picks the task, the crash point or the evicted row. */
type Action = (device: SimulatedDevice, testClass: TestClass, choice: number) => unknown;

const MAX_WRITES_BEFORE_CRASH = 8;

function defineEditAction(kind: 'update' | 'delete', buildBody: () => MutationInput['body']): Action {
  return (device, { classId }, choice) => {
    const tasks = device.listTasks(classId);
    const task = tasks[choice % tasks.length];
    return (
      task &&
      device.client.enqueueMutation({
        kind,
        collection: 'tasks',
        scopeId: classId,
        recordId: task.id,
        path: `/tasks/${task.id}`,
        baseVersion: task.version,
        body: buildBody(),
      })
    );
  };
}

export const ACTIONS = {
  createTask({ client }, { classId, subjectId }) {
    const id = randomUUID();
    const body = { id, classId, subjectId, type: 'homework', title: id, dueDate: '2027-01-11' };
    return client.enqueueMutation({
      kind: 'create',
      collection: 'tasks',
      scopeId: classId,
      recordId: id,
      path: '/tasks',
      body,
    });
  },
  editTitle: defineEditAction('update', () => ({ title: randomUUID() })),
  editDetails: defineEditAction('update', () => ({ details: randomUUID() })),
  deleteTask: defineEditAction('delete', () => ({})),
  restoreTask: defineEditAction('update', () => ({ deleted: false })),
  setDone(device, { classId }, choice) {
    const [task] = device.listTasks(classId);
    const body = { done: choice % 2 === 0 };
    return (
      task &&
      device.client.enqueueMutation({
        kind: 'put',
        collection: 'taskStatuses',
        scopeId: device.user.userId,
        recordId: task.id,
        requiredRecordId: task.id,
        path: `/tasks/${task.id}/status`,
        body,
      })
    );
  },
  resolveRejection({ client }, { classId }, choice) {
    const { mutations, confirmedScopes } = client.store.getState();
    const mutation = mutations.find(isRejected);
    if (mutation && choice % 2 === 0) {
      return client.reapplyMutation(mutation, selectRecordsById(confirmedScopes, 'tasks', classId)[mutation.recordId]);
    }
    return mutation && client.discardMutation(mutation.id);
  },
  toggleOnline({ client, network }) {
    network.isOnline = !network.isOnline;
    client.handleNetworkChange(network.isOnline);
  },
  synchronizeScopes: ({ client }) => client.synchronizeScopes(),
  fireRetryTimers: ({ clock }) => clock.advanceTime(10_000),
  crash: (device, _testClass, choice) => device.restart(choice % MAX_WRITES_BEFORE_CRASH),
  evictCacheRow: (device, _testClass, choice) => device.restart(Infinity, choice),
} satisfies Record<string, Action>;
