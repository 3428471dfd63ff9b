import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildSubject, buildSyncedFields, CLASS_ID, GERMAN_ID, MATHS_ID, NOW, USER_ID } from '@/test/builders';
import { buildMembership } from '@/test/classBuilders';
import { fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { getLastBody } from '@/test/requests';
import { buildSlot } from '@/test/timetableBuilders';
import { createTimetableDevice } from '@/test/timetableDevice';

describe('My subjects', () => {
  function createParallelDevice() {
    const device = createTimetableDevice({ role: 'member', slots: [{}, { subjectId: GERMAN_ID }] });
    device.server.stubRoute('PUT', '/classes/{classId}/subject-selection', ({ body }) =>
      device.server.putRecord('subjectSelections', { ...buildSyncedFields(USER_ID, CLASS_ID), ...body }),
    );
    return device;
  }

  it('opens for a user who has just joined a class with parallel lessons', async () => {
    const device = createParallelDevice();
    device.server.putRecord('memberships', buildMembership({ role: 'member', joinedAt: new Date(NOW).toISOString() }));

    await renderApp(device);

    expect(await screen.findByRole('heading', { name: 'My subjects' })).toBeOnTheScreen();
  });

  it('hides the parallel subject that the user does not pick', async () => {
    const device = createParallelDevice();
    await renderApp(device);
    await pressButton(/^Which subjects do you take/);
    await pressControl('checkbox', 'German · Lindner');

    await pressButton('Save');

    expect(device.server.listRecords('subjectSelections')).toMatchObject([{ hiddenSubjectIds: [MATHS_ID] }]);
  });

  it('has no count under More before the first choice', async () => {
    await renderApp(createParallelDevice(), '/more');

    expect(await screen.findByRole('button', { name: 'My subjects, Not chosen yet' })).toBeOnTheScreen();
  });

  it.each(['/more', '/my-subjects'])('counts an archived parallel subject on %s', async (path) => {
    const device = createParallelDevice();
    device.server.putRecord('subjects', buildSubject({ id: MATHS_ID, archived: true }));
    device.server.putRecord('subjectSelections', {
      ...buildSyncedFields(USER_ID, CLASS_ID),
      hiddenSubjectIds: [GERMAN_ID],
    });

    await renderApp(device, path);

    expect(await screen.findByText('1 of 2 chosen')).toBeOnTheScreen();
  });

  it('asks before hiding every parallel subject', async () => {
    await renderApp(createParallelDevice(), '/my-subjects');

    await pressButton('Save');

    expect(screen.getByText('None of the parallel subjects?')).toBeOnTheScreen();
  });

  it('finds one of 40 courses by its teacher', async () => {
    const device = createParallelDevice();
    for (let index = 0; index < 40; index++) {
      const course = buildSubject({ name: `Course ${index}`, teacher: index === 27 ? 'Roth' : 'Olt' });
      device.server.putRecord('subjects', course);
      device.server.putRecord('timetableSlots', buildSlot({ subjectId: course.id, period: (index % 10) + 1 }));
    }
    await renderApp(device, '/my-subjects');

    await fillField('Subject or teacher', 'roth');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Course 27 · Roth');
  });
});

describe('the subject editor', () => {
  it('sends only the changed fields', async () => {
    const device = createTimetableDevice();
    device.server.stubRoute('PATCH', '/subjects/{id}', () => buildSubject({ id: MATHS_ID }));
    await renderApp(device, `/subjects/${MATHS_ID}`);
    await pressControl('radio', 'Green');
    await pressControl('radio', 'Atom');
    await fillField('Listed as', 'M, ma2,');

    await pressButton('Save');

    const expectedBody = { version: 1, colorIndex: 3, icon: 'atom', feedNames: ['M', 'ma2'] };
    expect(getLastBody(device.server, `/subjects/${MATHS_ID}`)).toEqual(expectedBody);
  });

  it("reapplies a change on another admin's version after a conflict", async () => {
    const device = createTimetableDevice();
    const currentSubject = buildSubject({ id: MATHS_ID, version: 2, revision: 99, room: 'C 3' });
    device.server.stubRoute('PATCH', '/subjects/{id}', ({ body }) =>
      body.version === 2 ? currentSubject : buildErrorResponse(409, 'version_conflict', currentSubject),
    );
    await renderApp(device, `/subjects/${MATHS_ID}`);
    await fillField('Room', 'B 12');
    await pressButton('Save');

    await pressButton('Apply my change');

    expect(getLastBody(device.server, `/subjects/${MATHS_ID}`)).toEqual({ version: 2, room: 'B 12' });
  });

  it('reports a new subject whose name is taken', async () => {
    const device = createTimetableDevice();
    device.server.stubRoute('POST', '/subjects', () => buildSubject({ id: MATHS_ID }));
    await renderApp(device, '/subjects/new');
    await fillField('Name', 'maths');

    await pressButton('Save');

    expect(screen.getByText('The class already has a subject with this name.')).toBeOnTheScreen();
  });

  it('does not open for a member', async () => {
    await renderApp(createTimetableDevice({ role: 'member' }), '/subjects');
    await screen.findByText('Maths');

    expect(screen.queryByRole('button', { name: /Maths/ })).not.toBeOnTheScreen();
  });
});
