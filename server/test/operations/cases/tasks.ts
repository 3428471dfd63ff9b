import { buildTaskInput, createTestTask } from '../../testTasks.ts';
import { allowRoles, STUDENTS, type OperationTable, type Scenario } from '../operationCase.ts';

async function createTaskParams({ testClass }: Scenario): Promise<{ id: string }> {
  const { id } = await createTestTask(testClass.admin, testClass);
  return { id };
}

export const taskCases: OperationTable = {
  createTask: {
    statuses: allowRoles(STUDENTS, 201),
    buildRequest: ({ testClass }) => ({ body: buildTaskInput(testClass, { details: 'No. 3', visibility: 'class' }) }),
  },
  updateTask: {
    statuses: allowRoles(STUDENTS, 200),
    async buildRequest(scenario) {
      const { subjectId } = scenario.testClass;
      const content = { type: 'exam', subjectId, title: 'Fractions', details: 'No. 3', dueDate: '2027-01-12' };
      return { params: await createTaskParams(scenario), body: { ...content, version: 1, deleted: false } };
    },
  },
  deleteTask: {
    statuses: allowRoles(STUDENTS, 200),
    buildRequest: async (scenario) => ({ params: await createTaskParams(scenario), query: { version: 1 } }),
  },
  setTaskDone: {
    statuses: allowRoles(STUDENTS, 200),
    buildRequest: async (scenario) => ({ params: await createTaskParams(scenario), body: { done: true } }),
  },
};
