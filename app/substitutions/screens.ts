import { useHasActiveClass, useIsAdmin } from '../navigation/conditions';
import { FeedSetupScreen } from './FeedSetupScreen';
import { LessonChangeScreen } from './LessonChangeScreen';
import { PlanUploadScreen } from './PlanUploadScreen';
import { SubstitutionPlanScreen } from './SubstitutionPlanScreen';

export const substitutionsScreens = {
  SubstitutionPlan: { screen: SubstitutionPlanScreen, if: useHasActiveClass, linking: 'substitutions' },
  FeedSetup: { screen: FeedSetupScreen, if: useIsAdmin, linking: 'substitutions/feed' },
  PlanUpload: { screen: PlanUploadScreen, if: useIsAdmin, linking: 'substitutions/upload' },
  LessonChange: { screen: LessonChangeScreen, if: useIsAdmin, linking: 'substitutions/:date/:periods/:subjectId' },
};
