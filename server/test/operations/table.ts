import type { Operation } from './apiDocument.ts';
import { accountCases } from './cases/account.ts';
import { calendarCases } from './cases/calendar.ts';
import { classCases } from './cases/classes.ts';
import { fileCases } from './cases/files.ts';
import { messageCases } from './cases/messages.ts';
import { personalCases } from './cases/personal.ts';
import { taskCases } from './cases/tasks.ts';
import { timetableCases } from './cases/timetable.ts';
import type { OperationCase, OperationTable } from './operationCase.ts';

/** Who may call each operation of openapi.json, and a valid request for it. */
export const OPERATION_TABLE: OperationTable = {
  ...accountCases,
  ...calendarCases,
  ...classCases,
  ...fileCases,
  ...messageCases,
  ...personalCases,
  ...taskCases,
  ...timetableCases,
};

export function getOperationCase({ operationId }: Operation): OperationCase {
  const operationCase = OPERATION_TABLE[operationId];
  if (!operationCase) {
    throw new Error(`operationId ${operationId} is missing from test/operations/cases`);
  }
  return operationCase;
}
