import { useHasActiveClass, useIsAdmin } from '../navigation/conditions';
import { EditSubjectScreen } from './editor/EditSubjectScreen';
import { NewSubjectScreen } from './editor/NewSubjectScreen';
import { MySubjectsScreen } from './MySubjectsScreen';
import { SubjectsScreen } from './SubjectsScreen';

export const subjectsScreens = {
  MySubjects: { screen: MySubjectsScreen, if: useHasActiveClass, linking: 'my-subjects' },
  Subjects: { screen: SubjectsScreen, if: useHasActiveClass, linking: 'subjects' },
  NewSubject: { screen: NewSubjectScreen, if: useIsAdmin, linking: 'subjects/new' },
  EditSubject: { screen: EditSubjectScreen, if: useIsAdmin, linking: 'subjects/:subjectId' },
};
