import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { BackBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Lesson } from '@/domain/timetable/lesson';
import { useActiveClass, useSchool } from '@/stores/classes';
import { useSession } from '@/stores/session';
import { useSlots } from '@/stores/timetable';
import { LessonSheet } from '../timetable/lesson/LessonSheet';
import { LessonPickerSheet } from './LessonPickerSheet';
import { PlanActionBar } from './PlanActionBar';
import { PlanStatus } from './PlanStatus';
import { UnmatchedNames } from './UnmatchedNames';
import { UpcomingChanges } from './UpcomingChanges';

export function SubstitutionPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { role, schoolClass } = useActiveClass();
  const school = useSchool(schoolClass.schoolId);
  const hasTimetable = useSlots().length > 0;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [openedLesson, setOpenedLesson] = useState<Lesson>();
  const isAdmin = role === 'admin';
  return (
    <Screen
      title={t('substitutions.title')}
      caption={school?.name}
      footer={isAdmin ? <PlanActionBar /> : <BackBar />}
      isNarrow
    >
      <ScrollContent onRefresh={sync.synchronizeScopes}>
        <PlanStatus />
        {isAdmin && hasTimetable && (
          <Row
            icon={Plus}
            title={t('substitutions.changeLesson')}
            subtitle={t('substitutions.changeKinds')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {isAdmin && <UnmatchedNames />}
        <UpcomingChanges onOpenLesson={setOpenedLesson} />
      </ScrollContent>
      {isPickerOpen && <LessonPickerSheet onSelect={setOpenedLesson} onClose={() => setIsPickerOpen(false)} />}
      {openedLesson && <LessonSheet openedLesson={openedLesson} onClose={() => setOpenedLesson(undefined)} />}
    </Screen>
  );
}
