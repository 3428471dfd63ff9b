import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { VStack } from '@/components/common/Stack';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsAdmin } from '../navigation/conditions';

export function NoTimetableState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  return (
    <EmptyState
      icon={LayoutGrid}
      title={t('timetable.emptyTitle')}
      message={t(isAdmin ? 'timetable.emptyAdminMessage' : 'timetable.emptyMessage')}
    >
      {isAdmin && (
        <VStack gap="sm">
          <Button label={t('timetable.create')} onPress={() => navigation.navigate('TimetableEditor')} />
          <Button
            variant="outline"
            label={t('timetable.importFile')}
            onPress={() => navigation.navigate('TimetableImport')}
          />
        </VStack>
      )}
    </EmptyState>
  );
}
