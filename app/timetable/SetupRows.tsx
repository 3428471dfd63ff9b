import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/common/Row';
import { VStack } from '@/components/common/Stack';
import { SPACING } from '@/constants/layout';
import { useSubstitutionFeed } from '@/stores/substitutions';
import { useHasFortnightlySlots, useNeedsSubjectChoice, usePeriodTimes, useWeekRotation } from '@/stores/timetable';
import { useIsAdmin } from '../navigation/conditions';
import { SubjectChoiceRow } from '../subjects/SubjectChoiceRow';
import { WeekRotationSheet } from './settings/WeekRotationSheet';

/** Asks for what the grid still lacks: the user's subjects, the period times, the A week or current substitutions. */
export function SetupRows(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const hasFortnightlySlots = useHasFortnightlySlots();
  const needsRotation = useWeekRotation() === undefined && hasFortnightlySlots && isAdmin;
  const needsTimes = usePeriodTimes().length === 0 && isAdmin;
  const needsSubjectChoice = useNeedsSubjectChoice();
  const hasFeedFailure = Boolean(useSubstitutionFeed()?.failure) && isAdmin;
  const [isRotationOpen, setIsRotationOpen] = useState(false);
  if (!needsSubjectChoice && !needsTimes && !needsRotation && !hasFeedFailure) {
    return null;
  }
  return (
    <VStack style={styles.rows}>
      <SubjectChoiceRow />
      {needsTimes && (
        <Row icon={Clock} title={t('timetable.times.missing')} onPress={() => navigation.navigate('PeriodTimes')} />
      )}
      {needsRotation && (
        <Row icon={Repeat} title={t('timetable.rotation.missing')} onPress={() => setIsRotationOpen(true)} />
      )}
      {hasFeedFailure && (
        <Row
          icon={CloudOff}
          title={t('substitutions.title')}
          subtitle={t('substitutions.fetchFailed')}
          onPress={() => navigation.navigate('SubstitutionPlan')}
        />
      )}
      {isRotationOpen && <WeekRotationSheet onClose={() => setIsRotationOpen(false)} />}
    </VStack>
  );
}

const styles = StyleSheet.create({ rows: { paddingBottom: SPACING.sm } });
