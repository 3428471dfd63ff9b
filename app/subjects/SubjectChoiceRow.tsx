import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { useNeedsSubjectChoice } from '@/stores/timetable';
import { useChoiceAudience } from './useChoiceAudience';

/** Shows until the user has chosen among the class's parallel subjects. */
export function SubjectChoiceRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const audience = useChoiceAudience();
  if (!useNeedsSubjectChoice()) {
    return null;
  }
  return (
    <Row
      icon={ListChecks}
      title={t(`subjects.choice.${audience}.question`)}
      subtitle={t('subjects.choice.reason')}
      onPress={() => navigation.navigate('MySubjects')}
    />
  );
}
