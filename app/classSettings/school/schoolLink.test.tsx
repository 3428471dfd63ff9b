import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildClass, buildLinkedClass, buildSchool } from '@/test/classBuilders';
import { fillField, pressButton, renderApp } from '@/test/renderApp';
import { listClassWrites } from '@/test/requests';
import { createTestDevice } from '@/test/testDevice';

const EARLIER_INSTANT = '2026-09-01T08:00:00.000Z';
const LATER_INSTANT = '2026-11-01T08:00:00.000Z';

async function renderSchoolLink({ otherClassLinkedAt } = {}) {
  const device = createTestDevice();
  const { server } = device;
  server.putRecord('linkedClasses', buildLinkedClass({ linkedAt: '2026-10-01T08:00:00.000Z' }));
  if (otherClassLinkedAt) {
    server.putRecord('linkedClasses', buildLinkedClass({ id: 'class-5a', name: '5a', linkedAt: otherClassLinkedAt }));
  }
  await renderApp(device, '/class/school');
  return server;
}

describe('linking to a school', () => {
  async function submitSchoolCode() {
    await pressButton('Enter school code');
    await fillField('School code', 'ABCD 2345');
    await pressButton('Link class');
  }

  it('shows the linked school', async () => {
    const server = await renderSchoolLink();
    server.putRecord('schools', buildSchool({ id: 'school-2', scopeId: 'school-2', name: 'Gutenberg' }));
    server.stubRoute('POST', '/classes/{classId}/school-link', () =>
      server.putRecord('classes', buildClass({ schoolId: 'school-2' })),
    );

    await submitSchoolCode();

    expect(await screen.findByText('Gutenberg')).toBeOnTheScreen();
  });

  it('shows "Code not found" for an unknown code', async () => {
    const server = await renderSchoolLink();
    server.stubRoute('POST', '/classes/{classId}/school-link', () => buildErrorResponse(404, 'code_not_found'));

    await submitSchoolCode();

    expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  });

  it('unlinks after confirmation', async () => {
    const server = await renderSchoolLink({ otherClassLinkedAt: EARLIER_INSTANT });

    await pressButton('Unlink our class');
    await pressButton('Unlink');

    expect(listClassWrites(server)).toMatchObject([{ method: 'DELETE', path: '/classes/class-7b/school-link' }]);
  });
});

describe('removing a linked class', () => {
  it('is sent after confirmation', async () => {
    const server = await renderSchoolLink({ otherClassLinkedAt: LATER_INSTANT });

    await pressButton('Remove class 5a');
    await pressButton('Remove');

    expect(listClassWrites(server)).toMatchObject([
      { method: 'DELETE', path: '/classes/class-7b/linked-classes/class-5a' },
    ]);
  });

  it('is not offered for a class that was linked earlier', async () => {
    await renderSchoolLink({ otherClassLinkedAt: EARLIER_INSTANT });
    await screen.findByText('Class 5a');

    expect(screen.queryByRole('button', { name: 'Remove class 5a' })).not.toBeOnTheScreen();
  });
});
