import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { calendarTab } from '../calendar/tab';
import { chatTab } from '../chat/tab';
import { MoreScreen } from '../more/MoreScreen';
import { OverviewScreen } from '../overview/OverviewScreen';
import { TasksScreen } from '../tasks/TasksScreen';
import { timetableTab } from '../timetable/tab';
import { TabBar } from './TabBar';
import { TabFrame } from './TabFrame';

export const Tabs = createBottomTabNavigator({
  // TabFrame decides when a tab's content mounts.
  screenOptions: { lazy: false, headerShown: false, sceneStyle: { backgroundColor: 'transparent' } },
  tabBar: (props) => <TabBar {...props} />,
  screenLayout: ({ children }) => <TabFrame>{children}</TabFrame>,
  screens: {
    Overview: { screen: OverviewScreen, linking: '' },
    ...timetableTab,
    Tasks: { screen: TasksScreen, linking: 'tasks' },
    ...calendarTab,
    ...chatTab,
    More: { screen: MoreScreen, linking: 'more' },
  },
});
