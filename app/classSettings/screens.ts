import { useHasActiveClass, useIsAdmin } from '../navigation/conditions';
import { ClassSettingsScreen } from './ClassSettingsScreen';
import { EditClassScreen } from './EditClassScreen';
import { MembersScreen } from './members/MembersScreen';
import { NewSchoolYearScreen } from './NewSchoolYearScreen';
import { SchoolLinkScreen } from './school/SchoolLinkScreen';

export const classSettingsScreens = {
  ClassSettings: { screen: ClassSettingsScreen, if: useHasActiveClass, linking: 'class' },
  Members: { screen: MembersScreen, if: useHasActiveClass, linking: 'class/members' },
  EditClass: { screen: EditClassScreen, if: useIsAdmin, linking: 'class/edit' },
  NewSchoolYear: { screen: NewSchoolYearScreen, if: useIsAdmin, linking: 'class/new-school-year' },
  SchoolLink: { screen: SchoolLinkScreen, if: useIsAdmin, linking: 'class/school' },
};
