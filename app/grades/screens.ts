import { useIsStudent } from '../navigation/conditions';
import { EditGradeScreen } from './editor/EditGradeScreen';
import { NewGradeScreen } from './editor/NewGradeScreen';
import { GradesScreen } from './GradesScreen';
import { GradeTargetScreen } from './GradeTargetScreen';
import { SubjectGradesScreen } from './SubjectGradesScreen';

export const gradesScreens = {
  Grades: { screen: GradesScreen, if: useIsStudent, linking: 'grades' },
  NewGrade: { screen: NewGradeScreen, if: useIsStudent, linking: 'grades/new' },
  EditGrade: { screen: EditGradeScreen, if: useIsStudent, linking: 'grades/:gradeId/edit' },
  SubjectGrades: { screen: SubjectGradesScreen, if: useIsStudent, linking: 'grades/subjects/:subject' },
  GradeTarget: { screen: GradeTargetScreen, if: useIsStudent, linking: 'grades/subjects/:subject/target' },
};
