import { useIsStudent } from '../navigation/conditions';
import { EditGradeScreen } from './editor/EditGradeScreen';
import { NewGradeScreen } from './editor/NewGradeScreen';
import { GradesScreen } from './GradesScreen';
import { GradeTargetScreen } from './GradeTargetScreen';
import { SubjectGradesScreen } from './SubjectGradesScreen';
import { useCanViewGrades } from './useCanViewGrades';

export const gradesScreens = {
  Grades: { screen: GradesScreen, if: useCanViewGrades, linking: 'grades' },
  NewGrade: { screen: NewGradeScreen, if: useIsStudent, linking: 'grades/new' },
  EditGrade: { screen: EditGradeScreen, if: useCanViewGrades, linking: 'grades/:gradeId/edit' },
  SubjectGrades: { screen: SubjectGradesScreen, if: useCanViewGrades, linking: 'grades/subjects/:subject' },
  GradeTarget: { screen: GradeTargetScreen, if: useCanViewGrades, linking: 'grades/subjects/:subject/target' },
};
