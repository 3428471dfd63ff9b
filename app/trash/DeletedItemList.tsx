import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionedList } from '@/components/ui/SectionedList';
import { compareText } from '@/domain/compareText';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useAsyncAction } from '../shell/useAsyncAction';
import type { DeletedItem } from './deletedItem';

function DeletedItemRow({ item, name }: { item: DeletedItem; name: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const formatDate = useDateFormat();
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
          icon={Undo2}
          label={`${t('common.restore')}: ${item.title}`}
          onPress={restoreAction.run}
          isLoading={restoreAction.isPending}
        />
      }
    />
  );
}

interface DeletedItemListProps {
  items: DeletedItem[];
  /** Names the classmate who deleted a shared item. */
  getMemberName?: (userId: string | null) => string | undefined;
}

/** The latest deletion comes first. */
export function DeletedItemList({ items, getMemberName }: DeletedItemListProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const sortedItems = [...items].sort((first, second) => compareText(second.deletedAt, first.deletedAt));
  return (
    <SectionedList
      sections={[{ key: 'deleted', items: sortedItems }]}
      renderItem={(item) => <DeletedItemRow key={item.id} item={item} name={getMemberName?.(item.deletedBy)} />}
      emptyState={
        <EmptyState
          icon={Trash2}
          title={t('sync.recentlyDeletedEmptyTitle')}
          message={t('sync.recentlyDeletedEmptyMessage')}
        />
      }
      onRefresh={sync.synchronizeScopes}
    />
  );
}
