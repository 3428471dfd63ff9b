import { buildTask, CLASS_ID } from '@/test/builders';
import { overlayMutations } from './overlay';

const buildScopes = (collections) => ({ [CLASS_ID]: { collections } });
const buildMutation = () => ({
  kind: 'update',
  collection: 'tasks',
  scopeId: CLASS_ID,
  recordId: 'a',
  body: { title: 'Edited' },
});
const overlayTasks = (collections, mutation) =>
  overlayMutations(buildScopes(collections), [mutation])[CLASS_ID].collections.tasks;

it('keeps the identity of an overlaid collection when another collection changes', () => {
  const tasks = { a: buildTask({ id: 'a' }) };
  const mutation = buildMutation();
  const firstResult = overlayTasks({ tasks }, mutation);

  expect(overlayTasks({ tasks, events: {} }, mutation)).toBe(firstResult);
});

it('applies a pending mutation again to a changed record', () => {
  const mutation = buildMutation();
  overlayTasks({ tasks: { a: buildTask({ id: 'a' }) } }, mutation);

  const tasks = overlayTasks({ tasks: { a: buildTask({ id: 'a', details: 'New details' }) } }, mutation);

  expect(tasks.a).toMatchObject({ title: 'Edited', details: 'New details' });
});

it('applies a mutation that follows an already overlaid one', () => {
  const scopes = buildScopes({ tasks: { a: buildTask({ id: 'a' }) } });
  const mutation = buildMutation();
  overlayMutations(scopes, [mutation]);

  const result = overlayMutations(scopes, [mutation, { ...mutation, body: { details: 'New details' } }]);

  expect(result[CLASS_ID].collections.tasks.a).toMatchObject({ title: 'Edited', details: 'New details' });
});
