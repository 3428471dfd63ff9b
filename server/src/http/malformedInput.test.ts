import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { listFields, replaceField } from '../../test/fieldPaths.ts';
import { OPERATIONS } from '../../test/operations/apiDocument.ts';
import { generateMalformedValue } from '../../test/operations/malformedValues.ts';
import { getAllowedUser, sendOperationRequest } from '../../test/operations/operationRequest.ts';
import { startOperationServer } from '../../test/operations/operationServer.ts';
import { buildTaskInput } from '../../test/testTasks.ts';
import { startWriteLog } from '../../test/writeLog.ts';
import { rateLimits } from '../rateLimits/tables.ts';

const SEED = 20270108;
const RUNS_PER_FIELD = 4;
// One accepted request ends the session or changes what the next one would need.
const SINGLE_USE_OPERATIONS = [
  'signOut',
  'endSession',
  'changePassword',
  'deleteAccount',
  'deleteClass',
  'startSchoolYear',
];

const server = await startOperationServer();
const writeLog = await startWriteLog(server);

/** Generates one field of `request` with a malformed value for it. */
function generateMutation(request) {
  const fields = listFields({ ...request, headers: { 'Idempotency-Key': randomUUID() } })
    .filter(([path]) => !['params', 'query', 'headers'].includes(path))
    .map(([path, validValue]) => fc.record({ path: fc.constant(path), value: generateMalformedValue(validValue) }));
  return { mutation: fc.oneof(...fields), fieldCount: fields.length };
}

it('records the tables that an accepted request writes', async () => {
  const testClass = await server.createClass();

  const { writtenTables } = await writeLog.recordWrites(
    testClass.admin.api.post('/tasks').send(buildTaskInput(testClass)),
  );

  expect(writtenTables).toContain('tasks');
});

it.each(OPERATIONS)('$operationId accepts a malformed value or rejects it without a write', async (operation) => {
  let testClass = await server.createClass();
  const getUser = () => getAllowedUser(operation, testClass);
  let validRequest = await server.buildValidRequest(operation, testClass, getUser());
  const { mutation, fieldCount } = generateMutation(validRequest);

  const property = fc.asyncProperty(mutation, async ({ path, value }) => {
    const request = sendOperationRequest(getUser().api, operation, replaceField(validRequest, path, value));
    const { response, writtenTables } = await writeLog.recordWrites(request);
    // A rate limit would keep later values from the service.
    await server.dependencies.db.delete(rateLimits);

    if (!response.ok) {
      expect(response.status).toBeLessThan(500);
      expect(writtenTables).toEqual([]);
    } else if (writtenTables.length > 0) {
      testClass = SINGLE_USE_OPERATIONS.includes(operation.operationId) ? await server.createClass() : testClass;
      validRequest = await server.buildValidRequest(operation, testClass, getUser());
    }
  });

  const seed = SEED + OPERATIONS.indexOf(operation);
  await fc.assert(property, { seed, numRuns: RUNS_PER_FIELD * fieldCount, endOnFailure: true });
});
