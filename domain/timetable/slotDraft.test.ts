import { GERMAN_ID, MATHS_ID } from '@/test/builders';
import { buildSlot } from '@/test/timetableBuilders';
import { buildDraftSlot, dropStaleEdits, listDraftSlots, mergeEdits, rebaseEdits, toggleSubject } from './slotDraft';

const CELL = { weekday: 1, period: 1, weekType: 'all' };
const EDIT = { ...buildDraftSlot('saved', MATHS_ID, CELL), version: 1, room: 'B 12' };

function toggleInDraft(savedSlot, weekType, subjectId = MATHS_ID) {
  const savedSlots = { saved: buildSlot({ id: 'saved', ...savedSlot }) };
  const changedSlots = toggleSubject(listDraftSlots(savedSlots, {}), { ...CELL, weekType }, subjectId, 'new');
  return listDraftSlots(savedSlots, mergeEdits({}, changedSlots));
}

it.each([
  ['all', 'all', []],
  ['all', 'A', ['B']],
  ['A', 'A', []],
  ['A', 'B', ['all']],
  ['B', 'all', ['all']],
])('turns a slot of weeks %s, tapped in mode %s, into %j', (slotWeekType, mode, expectedWeekTypes) => {
  expect(toggleInDraft({ weekType: slotWeekType }, mode).map(({ weekType }) => weekType)).toEqual(expectedWeekTypes);
});

it('adds another subject to a cell as a parallel lesson', () => {
  expect(toggleInDraft({}, 'all', GERMAN_ID)).toMatchObject([{ subjectId: MATHS_ID }, { subjectId: GERMAN_ID }]);
});

it('leaves no edit after deleting a slot that was never saved', () => {
  const slot = buildDraftSlot('new', MATHS_ID, CELL);

  expect(mergeEdits({ new: slot }, [{ ...slot, deleted: true }])).toEqual({});
});

it('rebases an edit onto the current version', () => {
  const edits = rebaseEdits({ saved: EDIT }, { saved: buildSlot({ version: 2 }) }, () => 'new');

  expect(edits).toMatchObject({ saved: { version: 2, room: 'B 12' } });
});

it('recreates an edited slot that another admin deleted', () => {
  const edits = rebaseEdits({ saved: EDIT }, { saved: buildSlot({ deleted: true }) }, () => 'new');

  expect(Object.values(edits)).toMatchObject([{ id: 'new', version: undefined, room: 'B 12' }]);
});

it("drops only the stale edits when the other admin's version is kept", () => {
  const edits = { saved: EDIT, new: buildDraftSlot('new', GERMAN_ID, CELL) };

  expect(Object.keys(dropStaleEdits(edits, { saved: buildSlot({ version: 2 }) }))).toEqual(['new']);
});
