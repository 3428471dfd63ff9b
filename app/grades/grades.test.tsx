import { fireEvent, screen } from '@testing-library/react-native';
import { buildTask } from '@/test/builders';
import { buildClass, buildMembership } from '@/test/classBuilders';
import { buildGrade } from '@/test/personalBuilders';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

const MATHS_GRADES = [{ value: 2 }, { value: 3, weight: 2, date: '2026-10-01' }];

async function renderWithGrades(path, gradeOverrides = [], device = createTestDevice()) {
  gradeOverrides.forEach((overrides) => device.server.putRecord('grades', buildGrade(overrides)));
  await renderApp(device, path);
  return device;
}

describe('the list', () => {
  it('describes the trend to screen readers', async () => {
    await renderWithGrades('/grades', MATHS_GRADES);

    expect(await screen.findByLabelText('Your average went from 3.00 to 2.67')).toBeOnTheScreen();
  });

  it('draws the axis of the trend once its width is known', async () => {
    await renderWithGrades('/grades', MATHS_GRADES);

    await fireEvent(await screen.findByLabelText(/^Your average went/), 'layout', {
      nativeEvent: { layout: { width: 366 } },
    });

    expect(await screen.findByText('2.5')).toBeOnTheScreen();
  });

  it('shows a dash for a subject without grades', async () => {
    await renderWithGrades('/grades', MATHS_GRADES);

    expect(await screen.findByRole('button', { name: /^German/ })).toHaveTextContent('German–');
  });

  it('opens the editor from a subject without grades', async () => {
    await renderWithGrades('/grades', MATHS_GRADES);

    await pressButton(/^German/);

    expect(await screen.findByRole('radio', { name: 'German' })).toBeChecked();
  });

  it('has its overall average on the tile under More', async () => {
    await renderWithGrades('/more', MATHS_GRADES);

    expect(await screen.findByText('Average 2.67')).toBeOnTheScreen();
  });

  it('filters by half-year', async () => {
    await renderWithGrades('/grades', [{ value: 1 }, { value: 4, date: '2027-02-10' }]);

    await pressButton('School year');
    await pressControl('radio', '2nd half-year 2026/27');

    expect(await screen.findByRole('button', { name: /^Maths/ })).toHaveTextContent(/4\.00$/);
  });

  it('suggests no target for a past school year', async () => {
    await renderWithGrades('/grades', [{ date: '2026-06-01' }]);
    await screen.findByText('School year 2025/26');

    expect(screen.queryByText('What do I need?')).toBeNull();
  });

  it("finds a subject by a grade's label", async () => {
    await renderWithGrades('/grades', [{ label: 'Fractions' }, { subject: 'German' }]);

    await fillField('Search', 'fractions');

    expect(screen.getByRole('button', { name: /^(Maths|German)/ })).toHaveTextContent(/Maths/);
  });

  it('keeps the grades of a class that the user has left', async () => {
    await renderWithGrades('/grades', [{ classId: 'class-left', subject: 'Latin' }]);

    expect(await screen.findByRole('button', { name: /^Latin/ })).toBeOnTheScreen();
  });

  it("leaves out the grades of the user's other class", async () => {
    const device = createTestDevice();
    device.server.putRecord('memberships', buildMembership({ classId: 'class-choir' }));
    device.server.putRecord('classes', buildClass({ id: 'class-choir' }));

    await renderWithGrades('/grades', [{ classId: 'class-choir' }], device);

    expect(await screen.findByText('No grades yet')).toBeOnTheScreen();
  });

  it('is not offered to a parent', async () => {
    await renderWithGrades('/more', [], createTestDevice({ role: 'parent' }));
    await screen.findByText('Notes');

    expect(screen.queryByText('Grades')).toBeNull();
  });
});

describe('the editor', () => {
  async function openEditor() {
    const device = await renderWithGrades('/grades');
    await pressButton('Add grade');
    await pressControl('radio', 'Maths');
    return device;
  }

  it('shows what a grade with a plus counts as', async () => {
    await openEditor();

    await pressButton('2');
    await pressButton('+');

    expect(screen.getByText('counts as 1.75')).toBeOnTheScreen();
  });

  it('names the grade that points are equivalent to', async () => {
    await openEditor();
    await pressControl('radio', 'Points 0–15');

    await pressButton('12');

    expect(screen.getByText('equals a 2+')).toBeOnTheScreen();
  });

  it('saves typed decimal commas as numbers', async () => {
    const { server } = await openEditor();
    await fillField('Grade', '1,5');
    await fillField('Weight', '0,5');

    await pressButton('Save');

    expect(server.listRecords('grades')).toMatchObject([
      { subject: 'Maths', value: 1.5, weight: 0.5, date: '2027-01-08' },
    ]);
  });

  it('reports a value outside the scale beside the field', async () => {
    await openEditor();
    await fillField('Grade', '7');

    await pressButton('Save');

    expect(screen.getByText(/^Enter a grade from 1\+ to 6/)).toBeOnTheScreen();
  });

  async function saveZeroPointsOffline() {
    const { server } = await openEditor();
    await actAndSettle(() => server.setReachable(false));
    await pressControl('radio', 'Points 0–15');
    await pressButton('0');
    await pressButton('Save');
  }

  it('counts a grade that was saved offline', async () => {
    await saveZeroPointsOffline();

    expect(await screen.findByRole('button', { name: /^Maths/ })).toHaveTextContent(/0\.00$/);
  });

  it('preselects the scale of the last new grade', async () => {
    await saveZeroPointsOffline();

    await pressButton('Add grade');

    expect(await screen.findByRole('radio', { name: 'Points 0–15' })).toBeChecked();
  });

  it('changes an existing grade', async () => {
    const { server } = await renderWithGrades('/grades/grade-1/edit', [{ id: 'grade-1', value: 1.75 }]);
    await pressButton('-');

    await pressButton('Save');

    expect(server.listRecords('grades')).toMatchObject([{ value: 2.25 }]);
  });

  it('undoes a deletion', async () => {
    const { server } = await renderWithGrades('/grades/grade-1/edit', [{ id: 'grade-1' }]);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(server.listRecords('grades')).toMatchObject([{ deleted: false, version: 3 }]);
  });
});

describe('a saved grade', () => {
  async function addGrade() {
    await pressButton('Add grade');
    await pressControl('radio', 'German');
    await pressButton('4');
    await fillField('Label', 'Essay');
    await pressButton('Save');
  }

  it('needs no message when the list shows it', async () => {
    await renderWithGrades('/grades?period=2026-first', MATHS_GRADES);

    await addGrade();

    expect(screen.queryByText(/^Saved under/)).toBeNull();
  });

  it.each([
    ['period=2026-second', 'Saved under “1st half-year 2026/27”'],
    ['scale=0-15', 'Saved under “Grades 1–6”'],
  ])('is reported when the filter %s hides it', async (query, expectedMessage) => {
    await renderWithGrades(`/grades?${query}`, [{ scale: '0-15' }]);

    await addGrade();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is reported when an edit leaves it outside the filter', async () => {
    await renderWithGrades('/grades/grade-1/edit?period=2026-second', [{ id: 'grade-1' }]);

    await pressButton('4');
    await pressButton('Save');

    expect(screen.getByText('Saved under “1st half-year 2026/27”')).toBeOnTheScreen();
  });

  it('opens from the message', async () => {
    await renderWithGrades('/grades?period=2026-second', MATHS_GRADES);
    await addGrade();

    await pressButton('View');

    expect(await screen.findByText('Essay')).toBeOnTheScreen();
  });
});

describe('an exam', () => {
  function renderExam(dueDate, role = 'member', gradeOverrides = []) {
    const device = createTestDevice({ role });
    device.server.putRecord('tasks', buildTask({ id: 'exam', type: 'exam', title: 'Fractions', dueDate }));
    return renderWithGrades('/tasks/exam', gradeOverrides, device);
  }

  it('fills in the editor', async () => {
    const { server } = await renderExam('2027-01-07');

    await pressButton('Add grade');
    await pressButton('2');
    await pressButton('Save');

    expect(server.listRecords('grades')).toMatchObject([{ subject: 'Maths', date: '2027-01-07', label: 'Fractions' }]);
  });

  it('shows the grade of its day', async () => {
    await renderExam('2027-01-07', 'member', [{ value: 1.75 }]);

    expect(await screen.findByText('2+')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-11', 'member'],
    ['2027-01-07', 'parent'],
  ])('on %s offers a %s no grade', async (dueDate, role) => {
    await renderExam(dueDate, role);
    await screen.findByText('Fractions');

    expect(screen.queryByText('Your grade')).toBeNull();
  });
});

it.each([
  ['2,4', 'A 2'],
  ['1', 'Out of reach'],
])('answers "What do I need?" for the target %s with "%s"', async (target, expectedAnswer) => {
  await renderWithGrades('/grades/subjects/Maths/target', MATHS_GRADES);

  await fillField('Average', target);

  expect(screen.getByText(expectedAnswer)).toBeOnTheScreen();
});
