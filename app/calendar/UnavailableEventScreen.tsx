import SearchX from 'lucide-react-native/icons/search-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { canEditEvent } from '@/domain/events';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { useEventWrites } from '@/stores/eventWrites';
import { useAsyncAction } from '../shell/useAsyncAction';

/** For an event that is a tombstone or is not in the cache. */
export function UnavailableEventScreen({ event }: { event: Schemas['Event'] | undefined }): ReactElement {
  const { t } = useTranslation();
  const activeClass = useActiveClass();
  const restoreAction = useAsyncAction(useEventWrites().restoreEvent);
  const isRestorable = event !== undefined && !event.purged;
  return (
    <DetailScreen>
      <EmptyState
        icon={isRestorable ? Trash2 : SearchX}
        showsSubjects={false}
        title={t(isRestorable ? 'calendar.deletedTitle' : 'calendar.missingTitle')}
        message={isRestorable ? t('calendar.deletedMessage', { title: event.title }) : t('calendar.missingMessage')}
      >
        {isRestorable && canEditEvent(event, activeClass) && (
          <Button
            variant="outline"
            label={t('common.restore')}
            onPress={() => restoreAction.run(event)}
            isLoading={restoreAction.isPending}
          />
        )}
      </EmptyState>
    </DetailScreen>
  );
}
