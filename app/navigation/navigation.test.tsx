import { screen } from '@testing-library/react-native';
import { buildTask } from '@/test/builders';
import { actAndSettle, pressControl, renderApp } from '@/test/renderApp';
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

describe('a hidden tab', () => {
  const queryTaskSummary = () => screen.queryByText(/^(1|Nothing) open$/, { includeHiddenElements: true });

  async function setTaskDoneOnOverview() {
    const device = createTestDevice();
    device.server.putRecord('tasks', buildTask({ title: 'Page 42' }));
    await renderApp(device);
    await actAndSettle(() => device.clock.advanceTime(5000));
    await pressControl('checkbox', 'Done: Page 42');
    return device;
  }

  it('does not render a change together with the visible tab', async () => {
    await setTaskDoneOnOverview();

    expect(queryTaskSummary()).toHaveTextContent('1 open');
  });

  it('renders a change after 250 ms', async () => {
    const { clock } = await setTaskDoneOnOverview();

    await actAndSettle(() => clock.advanceTime(250));

    expect(queryTaskSummary()).toHaveTextContent('Nothing open');
  });

  it('renders a change as soon as it is opened', async () => {
    await setTaskDoneOnOverview();

    await pressControl('tab', 'Tasks');

    expect(queryTaskSummary()).toHaveTextContent('Nothing open');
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
