import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useActiveClass } from '@/stores/classes';
import { useIsStudent } from '../navigation/conditions';
import { Subscription } from './subscription/Subscription';

export function CalendarExchangeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { schoolClass } = useActiveClass();
  const isStudent = useIsStudent();
  const footer = (
    <ActionBar>
      <BackButton />
      {isStudent && (
        <Button
          variant="outline"
          icon={Import}
          label={t('calendarExchange.import.title')}
          onPress={() => navigation.navigate('CalendarImport')}
          fills
        />
      )}
    </ActionBar>
  );
  const caption = t('classes.className', { name: schoolClass.name });
  return (
    <Screen title={t('calendarExchange.title')} caption={caption} footer={footer} isNarrow>
      <ScrollContent>
        <Subscription />
      </ScrollContent>
    </Screen>
  );
}
