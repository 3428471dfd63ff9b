import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { useRecord } from '@/stores/records';

/** Says who sees `event`, and for a school-wide one which class posted it. */
export function useEventAudience({ classId, visibility }: Schemas['Event']): string {
  const { t } = useTranslation();
  const { name, schoolId } = useActiveClass().schoolClass;
  const postingClass = useRecord('linkedClasses', schoolId, classId);
  switch (visibility) {
    case 'class':
      return t('classes.className', { name });
    case 'school':
      return postingClass ? t('calendar.wholeSchoolFrom', { name: postingClass.name }) : t('calendar.wholeSchool');
    case 'private':
      return t('calendar.onlyForYou');
  }
}
