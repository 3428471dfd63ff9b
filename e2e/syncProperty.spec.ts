import fc from 'fast-check';
import { WebSocket } from 'ws';
import { selectRecordsById } from '@/stores/sync/selectors';
import { expect, test } from './support/fixtures';
import { createTestClass, createTestTask, pullClassChanges, pullUserChanges } from './support/testData';
import { ACTIONS } from './syncSimulation/actions';
import { FAULTS } from './syncSimulation/faultyNetwork';
import { SimulatedDevice } from './syncSimulation/simulatedDevice';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 12);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const DISCARD_CHOICE = 1;

// Node 20 has no global WebSocket.
globalThis.WebSocket ??= WebSocket;

const faultsArbitrary = fc.array(fc.oneof(fc.constant('none'), fc.constantFrom(...FAULTS)), {
  minLength: 20,
  maxLength: 40,
});
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  actionName: fc.oneof(
    fc.constantFrom('editTitle', 'synchronizeScopes', 'resolveRejection'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  choice: fc.nat(100),
});
const scenarioArbitrary = fc.record({
  faultsByDevice: fc.tuple(faultsArbitrary, faultsArbitrary, faultsArbitrary),
  steps: fc.array(stepArbitrary, { minLength: 80, maxLength: 120 }),
});

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const listOutcomes = (device) => [...device.outcomes.values()];

async function settleDevices(devices, testClass) {
  await Promise.all(devices.map(({ network }) => network.removeFaults()));
  for (const device of devices) {
    for (let roundCount = device.client.store.getState().mutations.length; roundCount > 0; roundCount--) {
      await device.client.synchronizeScopes();
      await ACTIONS.resolveRejection(device, testClass, DISCARD_CHOICE);
    }
  }
  await Promise.all(devices.map(({ client }) => client.synchronizeScopes()));
}

async function expectStateToEqualServer({ client, user }, classId) {
  const { scopes, mutations } = client.store.getState();
  expect(mutations).toEqual([]);
  expect(selectRecordsById(scopes, 'tasks', classId)).toEqual(indexById((await pullClassChanges(user, classId)).tasks));
  expect(selectRecordsById(scopes, 'taskStatuses', user.userId)).toEqual(
    indexById((await pullUserChanges(user)).taskStatuses),
  );
}

function expectNoLostOrRepeatedMutation(device) {
  for (const { mutation, producedVersions, wasShownAsRejected, conflictingRecord } of listOutcomes(device)) {
    // A deletion or restore carries no text, and is settled when someone else has made the same change.
    const wasRedundant =
      (mutation.kind === 'delete' || Object.keys(mutation.body).join() === 'deleted') &&
      conflictingRecord !== undefined;
    const allowedCounts = wasRedundant ? [0, 1] : [wasShownAsRejected ? 0 : 1];
    expect(allowedCounts, JSON.stringify(mutation)).toContain(producedVersions.size);
  }
}

/** Every version between the one that the user saw and the one that their edit produced must be this device's own. */
function expectNoSilentOverwrite(device) {
  const taskOutcomes = listOutcomes(device).filter(({ mutation }) => mutation.collection === 'tasks');
  const ownVersions = taskOutcomes.flatMap(({ mutation, producedVersions }) =>
    [...producedVersions].map((version) => `${mutation.recordId}@${version}`),
  );
  for (const { mutation, producedVersions } of taskOutcomes) {
    const [producedVersion = 0] = producedVersions;
    for (let version = (mutation.baseVersion ?? 0) + 1; version < producedVersion; version++) {
      expect(ownVersions).toContain(`${mutation.recordId}@${version}`);
    }
  }
}

test('three clients converge through network faults, evictions and crashes without losing an edit', async ({
  server,
}) => {
  test.setTimeout(RUN_COUNT * 60_000);

  async function runScenario({ faultsByDevice, steps }) {
    const testClass = await createTestClass(server);
    await createTestTask(testClass.admin, testClass);
    const users = [testClass.admin, testClass.member, testClass.member];
    const devices = users.map((user, index) => new SimulatedDevice(user, server.apiUrl, faultsByDevice[index]));
    try {
      await Promise.all(devices.map(({ client }) => client.start()));
      for (const { deviceIndex, actionName, choice } of steps) {
        await ACTIONS[actionName](devices[deviceIndex], testClass, choice);
      }
      await settleDevices(devices, testClass);

      for (const device of devices) {
        await expectStateToEqualServer(device, testClass.classId);
        expectNoLostOrRepeatedMutation(device);
        expectNoSilentOverwrite(device);
      }
    } finally {
      await Promise.all(devices.map(({ client }) => client.stop()));
    }
  }

  await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
});
