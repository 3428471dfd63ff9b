import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { BackBar } from '@/components/ui/ActionBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionedList } from '@/components/ui/SectionedList';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import { useMemberName } from '@/stores/classes';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useAsyncAction } from '../shell/useAsyncAction';
import type { DeletedItem } from './deletedItem';
import { useDeletedItems } from './useDeletedItems';

function DeletedItemRow({ item }: { item: DeletedItem }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const formatDate = useDateFormat();
  const name = useMemberName()(item.deletedBy);
  const deletedBy = item.deletedBy === userId ? t('sync.deletedByYou') : name && t('sync.deletedBy', { name });
  const restoreAction = useAsyncAction(async () => {
    await item.restore();
    showToast({ message: t('sync.restored', { title: item.title }) });
  });
  return (
    <Row
      icon={item.icon}
      iconColor={item.color}
      title={item.title}
      subtitle={`${item.description}\n${joinPhrases(deletedBy, formatDate(item.deletedAt, 'dayAndMonth'))}`}
      trailingControl={
        <IconButton
          variant="outline"
          icon={ArchiveRestore}
          label={`${t('common.restore')}: ${item.title}`}
          onPress={restoreAction.run}
          isLoading={restoreAction.isPending}
        />
      }
    />
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const items = useDeletedItems();
  return (
    <Screen title={t('sync.recentlyDeleted')} caption={t('sync.recentlyDeletedCaption')} footer={<BackBar />} isNarrow>
      <SectionedList
        sections={[{ key: 'deleted', items }]}
        renderItem={(item) => <DeletedItemRow key={item.id} item={item} />}
        emptyState={
          <EmptyState
            icon={Trash2}
            title={t('sync.recentlyDeletedEmptyTitle')}
            message={t('sync.recentlyDeletedEmptyMessage')}
          />
        }
        onRefresh={sync.synchronize}
      />
    </Screen>
  );
}
