import { screen } from '@testing-library/react-native';
import { actAndSettle, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';
import { getSelectedLinkName } from './sidebarSelection';

describe('a tab that was not visited', () => {
  const queryTasksTab = () => screen.queryByText('All subjects', { includeHiddenElements: true });

  it('is not mounted at the start', async () => {
    await renderApp(createTestDevice());

    expect(queryTasksTab()).toBeNull();
  });

  it('is mounted in the background after the start', async () => {
    const device = createTestDevice();
    await renderApp(device);

    await actAndSettle(() => device.clock.advanceTime(5000));

    expect(queryTasksTab()).toBeOnTheScreen();
  });
});

it.each([
  [['Tabs'], 'Overview'],
  [['Tabs', 'TaskDetail'], 'Tasks'],
  [['Tabs', 'SubjectGrades'], 'Grades'],
  [['Tabs', 'LetterDetail', 'ImageViewer'], 'Letters'],
  [['Tabs', 'Account'], 'More'],
])('the sidebar highlights, for the stack %j, the link %s', (routeNames, expected) => {
  expect(getSelectedLinkName(routeNames.map((name) => ({ key: name, name })))).toBe(expected);
});
