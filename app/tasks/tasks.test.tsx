import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { setPreferences } from '@/stores/preferences';
import { buildSubject, buildTask, CLASS_ID, GERMAN_ID, USER_ID } from '@/test/builders';
import { buildClass, buildMembership } from '@/test/classBuilders';
import { choosePickerValue, openLink } from '@/test/deviceEvents';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

async function renderWithTasks(path, taskOverrides = [], deviceOptions = {}) {
  const device = createTestDevice(deviceOptions);
  taskOverrides.forEach((overrides) => device.server.putRecord('tasks', buildTask(overrides)));
  await renderApp(device, path);
  return device;
}

describe('the list', () => {
  it('puts overdue homework first', async () => {
    await renderWithTasks('/tasks', [{ title: 'Upcoming task' }, { title: 'Late task', dueDate: '2027-01-07' }]);

    const texts = await screen.findAllByText(/^(Overdue|Late task|Upcoming task)$/);

    expect(texts.map(({ children }) => children[0])).toEqual(['Overdue', 'Late task', 'Upcoming task']);
  });

  it('moves done homework under Done', async () => {
    await renderWithTasks('/tasks', [{}]);

    await pressControl('checkbox', 'Done: p. 42');
    await pressControl('radio', 'Done');

    expect(await screen.findByRole('checkbox', { name: 'Done: p. 42' })).toBeChecked();
  });

  it('filters by subject', async () => {
    await renderWithTasks('/tasks', [{ title: 'Fractions' }, { title: 'Ballad', subjectId: GERMAN_ID }]);

    await pressButton('All subjects');
    await pressControl('radio', 'German');

    expect(screen.getByText(/Fractions|Ballad/)).toHaveTextContent('Ballad');
  });

  it('finds old homework by search', async () => {
    await renderWithTasks('/tasks', [{ title: 'Fractions', dueDate: '2026-10-01' }]);

    await pressButton('Search');
    await fillField('Search', 'fract');

    expect(await screen.findByText('Fractions')).toBeOnTheScreen();
  });

  it('counts down to the next exam', async () => {
    await renderWithTasks('/tasks', [{ type: 'exam', title: 'Ballads', dueDate: '2027-01-14' }]);

    await pressControl('radio', 'Exams');

    expect(await screen.findByRole('button', { name: /Ballads/ })).toHaveTextContent(/6days/);
  });

  it('lets an exam be marked done', async () => {
    const { server } = await renderWithTasks('/tasks/exam-1', [{ id: 'exam-1', type: 'exam' }]);

    await pressButton('Done');

    expect(server.listRecords('taskStatuses')).toMatchObject([{ id: 'exam-1', done: true }]);
  });

  it('gives a parent no checkbox', async () => {
    await renderWithTasks('/tasks', [{}], { role: 'parent' });
    await screen.findByText('p. 42');

    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('the editor', () => {
  async function renderFilledEditor(taskOverrides) {
    const device = await renderWithTasks('/tasks/new', taskOverrides);
    await fillField('Title', 'Worksheet');
    await pressControl('radio', 'Maths');
    return device;
  }

  it('defaults to the next school day', async () => {
    const { server } = await renderFilledEditor();

    await pressButton('Save');

    expect(server.listRecords('tasks')).toMatchObject([{ title: 'Worksheet', dueDate: '2027-01-11' }]);
  });

  it('waits for a school calendar that is not cached yet', async () => {
    const device = createTestDevice();
    device.server.stubRoute('GET', '/classes/{classId}/school-days', () => new Promise(() => {}));

    await renderApp(device, '/tasks/new');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  it('defaults to tomorrow when the school calendar fails to load', async () => {
    const device = createTestDevice();
    device.server.stubRoute('GET', '/classes/{classId}/school-days', () => buildErrorResponse(500, 'internal_error'));

    await renderApp(device, '/tasks/new');

    expect(await screen.findByRole('radio', { name: /^Tomorrow/ })).toBeChecked();
  });

  it("takes a date from the platform's picker", async () => {
    await renderFilledEditor();

    await pressButton('Pick another day');
    await choosePickerValue(new Date(2027, 1, 3, 23, 30));

    expect(screen.getByText('Wed, 3 Feb', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('saves "Only me" into the scope of the user', async () => {
    const { server } = await renderFilledEditor();

    await pressControl('radio', 'Only me');
    await pressButton('Save');

    expect(server.listRecords('tasks')).toMatchObject([{ visibility: 'private', scopeId: USER_ID }]);
  });

  it('names the limit of a title that is too long', async () => {
    await renderFilledEditor();

    await fillField('Title', 'a'.repeat(121));
    await pressButton('Save');

    expect(screen.getByText('At most 120 characters fit here. You have 121.')).toBeOnTheScreen();
  });

  it('shows what a classmate entered for the same subject and date', async () => {
    await renderFilledEditor([{}]);

    expect(screen.getByText('p. 42 · Jonas')).toBeOnTheScreen();
  });

  it('saves to its own class after another class was opened on top of it', async () => {
    const { server } = await renderFilledEditor();
    await actAndSettle(() => {
      server.putRecord('classes', buildClass({ id: 'class-5a' }));
      server.putRecord('memberships', buildMembership({ classId: 'class-5a' }));
    });
    await openLink('https://app.example.org/recently-deleted');
    await actAndSettle(() => setPreferences({ activeClassId: 'class-5a' }));

    await pressButton('Back');
    await pressButton('Save');

    expect(server.listRecords('tasks')).toMatchObject([{ classId: CLASS_ID }]);
  });

  it('asks before discarding input', async () => {
    await renderFilledEditor();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('selects a newly added subject', async () => {
    const { server } = await renderFilledEditor();
    server.stubRoute('POST', '/subjects', ({ body }) => server.putRecord('subjects', buildSubject(body)));

    await pressButton('Other subject');
    await fillField('Name', 'Latin');
    await pressButton('Add subject');

    expect(await screen.findByRole('radio', { name: 'Latin' })).toBeChecked();
  });

  it('marks homework saved offline as not sent', async () => {
    const { server } = await renderFilledEditor();
    await actAndSettle(() => server.setReachable(false));

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Worksheet/ })).toHaveTextContent(/not sent yet/);
  });

  it('keeps the text of a task that the server rejects', async () => {
    const { server } = await renderFilledEditor();
    server.stubRoute('POST', '/tasks', () => buildErrorResponse(403, 'forbidden'));

    await pressButton('Save');
    await screen.findByText('Your role in this class does not allow this.');

    expect(screen.getByText('Worksheet')).toBeOnTheScreen();
  });
});

describe('a conflict', () => {
  it.each([
    ['Apply my change', 'Own title'],
    ['Keep their version', 'Other title'],
  ])('ends with "%s" as the title "%s"', async (buttonName, expectedTitle) => {
    const { server } = await renderWithTasks('/tasks/task-1/edit', [{ id: 'task-1' }]);
    await fillField('Title', 'Own title');
    await actAndSettle(() => server.putRecord('tasks', buildTask({ id: 'task-1', title: 'Other title', version: 2 })));
    await pressButton('Save');

    await pressButton(buttonName);

    expect(server.listRecords('tasks')).toMatchObject([{ title: expectedTitle }]);
  });
});

describe('deletion', () => {
  it('tells the reader when a classmate deletes the open task', async () => {
    const { server } = await renderWithTasks('/tasks/task-1', [{ id: 'task-1' }]);

    await actAndSettle(() => server.putRecord('tasks', buildTask({ id: 'task-1', deleted: true })));

    expect(await screen.findByText('This task was deleted')).toBeOnTheScreen();
  });

  it('restores a task from Recently deleted', async () => {
    const { server } = await renderWithTasks('/recently-deleted', [
      { deleted: true, updatedAt: '2027-01-07T10:00:00.000Z' },
    ]);

    await pressButton('Restore: p. 42');

    expect(server.listRecords('tasks')).toMatchObject([{ deleted: false }]);
  });
});
