import { afterAll, expect, it } from 'vitest';
import { OPERATIONS } from '../../test/operations/apiDocument.ts';
import { sendOperationRequest } from '../../test/operations/operationRequest.ts';
import { startOperationServer } from '../../test/operations/operationServer.ts';
import { getOperationCase, OPERATION_TABLE } from '../../test/operations/table.ts';
import { createClassAs } from '../../test/testClasses.ts';
import { insertTestUser } from '../../test/testUsers.ts';

const server = await startOperationServer();

// With one free connection, an operation that takes a second one inside its transaction times out with 500.
const pool = server.dependencies.db.$client;
const reservedClients = await Promise.all(Array.from({ length: pool.options.max - 1 }, () => pool.connect()));
afterAll(() => reservedClients.forEach((client) => client.release()));

it('has a table entry for exactly the operations of openapi.json', () => {
  expect(Object.keys(OPERATION_TABLE).sort()).toEqual(OPERATIONS.map(({ operationId }) => operationId).sort());
});

it.each(OPERATIONS)('$operationId answers each caller as the table says', async (operation) => {
  const testClass = await server.createClass();
  const { parent, member, admin } = testClass;
  const nonMember = await insertTestUser(server);
  await createClassAs(nonMember);
  const statuses = {};

  // From fewest to most rights, so that no caller finds the target already deleted.
  for (const [caller, user] of Object.entries({ anonymous: admin, nonMember, parent, member, admin })) {
    const request = await server.buildValidRequest(operation, testClass, user);
    const api = caller === 'anonymous' ? server.anonymous : user.api;
    statuses[caller] = (await sendOperationRequest(api, operation, request)).status;
  }

  expect(statuses).toEqual(getOperationCase(operation).statuses);
});
