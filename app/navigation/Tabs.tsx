import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MoreScreen } from '../more/MoreScreen';
import { OverviewScreen } from '../overview/OverviewScreen';
import { TasksScreen } from '../tasks/TasksScreen';
import { TabBar } from './TabBar';
import { TabFrame } from './TabFrame';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false, sceneStyle: { backgroundColor: 'transparent' } },
  tabBar: (props) => <TabBar {...props} />,
  screenLayout: ({ children }) => <TabFrame>{children}</TabFrame>,
  screens: {
    Overview: { screen: OverviewScreen, linking: '' },
    Tasks: { screen: TasksScreen, linking: 'tasks' },
    More: { screen: MoreScreen, linking: 'more' },
  },
});
