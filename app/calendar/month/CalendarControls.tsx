import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { useIsSmallPhone, useIsWideLayout } from '@/components/common/useLayout';
import { useIsStudent } from '../../navigation/conditions';

interface CalendarControlsProps {
  selectedDate: string;
  onPage: (monthOffset: number) => void;
  onShowToday: () => void;
}

/** The buttons of the action bar on a phone, and of the header in the wide layout. */
export function CalendarControls({ selectedDate, onPage, onShowToday }: CalendarControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const isCompact = useIsSmallPhone() || isWide;
  const isStudent = useIsStudent();
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.previousMonth')}
        onPress={() => onPage(-1)}
        isCompact={isCompact}
      />
      <Button variant="outline" label={t('common.today')} onPress={onShowToday} isCompact={isCompact} fills={!isWide} />
      <IconButton icon={ChevronRight} label={t('calendar.nextMonth')} onPress={() => onPage(1)} isCompact={isCompact} />
      <IconButton
        icon={Link}
        label={t('calendar.exchange')}
        onPress={() => navigation.navigate('CalendarExchange')}
        isCompact={isCompact}
      />
      {isStudent && (
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('calendar.addEvent')}
          onPress={() => navigation.navigate('NewEvent', { date: selectedDate })}
          isCompact={isCompact}
        />
      )}
    </>
  );
}
