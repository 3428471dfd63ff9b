import { expect, it } from 'vitest';
import { listFields, replaceField } from '../../test/fieldPaths.ts';
import { listIdPaths, OPERATIONS } from '../../test/operations/apiDocument.ts';
import { getAllowedUser, sendOperationRequest } from '../../test/operations/operationRequest.ts';
import { startOperationServer } from '../../test/operations/operationServer.ts';
import { startWriteLog } from '../../test/writeLog.ts';

const server = await startOperationServer();
const writeLog = await startWriteLog(server);
// The tests can share their classes, because each creates the records that it names.
const ownClass = await server.createClass();
const foreignClass = await server.createClass();

const NEW_RECORD_ID_PATHS = ['body.id', 'body.edits.0.id'];

// permissions.test.ts covers `params.classId`, and an installation belongs to no class.
const idFields = OPERATIONS.flatMap((operation) =>
  listIdPaths(operation)
    .filter((path) => path !== 'params.classId' && path !== 'params.installationId')
    .map((path) => ({ operation, path })),
);

async function createForeignId(operation, path) {
  const user = getAllowedUser(operation, foreignClass);
  const request = await server.buildValidRequest(operation, foreignClass, user);
  if (NEW_RECORD_ID_PATHS.includes(path)) {
    await sendOperationRequest(user.api, operation, request);
  }
  const foreignId = new Map(listFields(request)).get(path);
  expect(foreignId, `${path} of the request in test/operations/cases`).toBeTypeOf('string');
  return foreignId;
}

it.each(idFields)('$operation.operationId rejects $path from another class', async ({ operation, path }) => {
  const user = getAllowedUser(operation, ownClass);
  const validRequest = await server.buildValidRequest(operation, ownClass, user);
  const request = replaceField(validRequest, path, await createForeignId(operation, path));

  const { response, writtenTables } = await writeLog.recordWrites(sendOperationRequest(user.api, operation, request));

  expect(writtenTables).toEqual([]);
  expect(response.status).toBeOneOf(operation.operationId === 'discardUpload' ? [204] : [400, 404, 409]);
  expect(response.body).not.toHaveProperty('currentRecord');
});
