import { useHasActiveClass } from '../navigation/conditions';
import { TodayScreen } from './TodayScreen';

export const overviewScreens = {
  Today: { screen: TodayScreen, if: useHasActiveClass, linking: 'today' },
};
