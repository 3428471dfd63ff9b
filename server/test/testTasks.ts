import { randomUUID } from 'node:crypto';
import { taskSchema, type Task } from '../src/tasks/schemas.ts';
import type { TestClass } from './testClasses.ts';
import type { TestUser } from './testUsers.ts';

export function buildTaskInput({ id: classId, subjectId }: TestClass, overrides: object = {}): object {
  return {
    id: randomUUID(),
    classId,
    subjectId,
    type: 'homework',
    title: 'p. 42',
    dueDate: '2027-01-11',
    ...overrides,
  };
}

export async function createTestTask(author: TestUser, testClass: TestClass, overrides: object = {}): Promise<Task> {
  const response = await author.api.post('/tasks').send(buildTaskInput(testClass, overrides)).expect(201);
  return taskSchema.parse(response.body);
}
