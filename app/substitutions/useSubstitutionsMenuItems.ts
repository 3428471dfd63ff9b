import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useTranslation } from 'react-i18next';
import { joinPhrases } from '@/locales/joinPhrases';
import { useSubstitutionFeed } from '@/stores/substitutions';
import type { MenuItem } from '../more/menuItem';
import { usePlanTime } from './useSubstitutionCaption';

export function useSubstitutionsMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const time = usePlanTime();
  const subtitle = joinPhrases(
    time ? t('substitutions.asOf', { time }) : t('substitutions.notConnected'),
    useSubstitutionFeed()?.failure && t('substitutions.fetchFailed'),
  );
  return [
    { group: 'class', screen: 'SubstitutionPlan', icon: CalendarSync, title: t('substitutions.title'), subtitle },
  ];
}
