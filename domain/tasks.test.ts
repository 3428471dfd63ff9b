import { buildTask } from '@/test/builders';
import { createOpenTaskFilter, getExamPreviewEndDate, indexTasks, queryTaskIndex } from './tasks';

const VIEWER = { today: '2027-01-20', role: 'member', joinedDate: '2026-09-01', isDone: () => false };

it.each([
  ['homework due today', { dueDate: '2027-01-20' }, {}, true],
  ['homework due 14 days ago', { dueDate: '2027-01-06' }, {}, true],
  ['homework due 15 days ago', { dueDate: '2027-01-05' }, {}, false],
  ['homework due before the user joined', { dueDate: '2027-01-12' }, { joinedDate: '2027-01-13' }, false],
  ['done homework', { dueDate: '2027-01-21' }, { isDone: () => true }, false],
  ["yesterday's exam", { type: 'exam', dueDate: '2027-01-19' }, {}, false],
  ["yesterday's homework for a parent", { dueDate: '2027-01-19' }, { role: 'parent' }, false],
])('decides whether %s is open', (_description, task, viewer, expected) => {
  expect(createOpenTaskFilter({ ...VIEWER, ...viewer })(buildTask(task))).toBe(expected);
});

it.each([
  ['a task on the first date', { startDate: '2027-01-20' }, {}, 1],
  ['a task before the first date', { startDate: '2027-01-21' }, {}, 0],
  ['a task on the last date', { endDate: '2027-01-20' }, {}, 1],
  ['a task after the last date', { endDate: '2027-01-19' }, {}, 0],
  ['a task of another type', { type: 'exam' }, {}, 0],
  ['a tombstone', {}, { deleted: true }, 0],
  ['a requested tombstone', { deleted: true }, { deleted: true }, 1],
])('decides whether a query matches %s', (_description, query, task, expectedCount) => {
  const index = indexTasks([buildTask({ dueDate: '2027-01-20', ...task })]);

  expect(queryTaskIndex(index, query)).toHaveLength(expectedCount);
});

it('previews exams for 7 days from today', () => {
  expect(getExamPreviewEndDate('2027-01-08', '2027-01-11')).toBe('2027-01-15');
});

it('extends the exam preview to the shown school day', () => {
  expect(getExamPreviewEndDate('2027-03-19', '2027-04-05')).toBe('2027-04-05');
});
