import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Spinner } from '@/components/common/Spinner';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Section } from '@/components/ui/Section';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useCalendarImports } from '@/stores/calendarImports';
import { useActiveClass, useMemberName } from '@/stores/classes';
import { requestConfirmation } from '@/stores/dialog';
import { useTheme } from '@/stores/theme';
import { getEventStyle } from '../../calendar/eventStyle';
import { getErrorMessage } from '../../shell/errorMessages';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useRequest } from '../../shell/useRequest';
import { useImportUndo } from './useImportUndo';

function ImportRow({ item, onUndone }: { item: Schemas['CalendarImport']; onUndone: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const authorName = useMemberName()(item.createdBy);
  const undoImport = useImportUndo();
  const { icon, color } = getEventStyle(useTheme(), item.visibility);
  const title = joinPhrases(item.calendarName, t('calendarExchange.import.eventCount', { count: item.eventCount }));

  const undoAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('calendarExchange.import.undoTitle'),
      message: t('calendarExchange.import.undoMessage'),
      confirmLabel: t('calendarExchange.import.undo'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await undoImport(item.id);
      onUndone();
    }
  });

  return (
    <Row
      icon={icon}
      iconColor={color}
      title={title}
      subtitle={joinPhrases(formatDate(item.createdAt, 'dateAndTime'), authorName)}
      trailingControl={
        <IconButton
          variant="outline"
          icon={Undo2}
          label={`${t('common.undo')}: ${title}`}
          onPress={undoAction.run}
          isLoading={undoAction.isPending}
          isCompact
        />
      }
    />
  );
}

export function RecentImports(): ReactElement {
  const { t } = useTranslation();
  const {
    data: imports,
    error,
    isLoading,
    retry,
  } = useRequest(useActiveClass().classId, useCalendarImports().listImports);
  return (
    <Section title={t('calendarExchange.import.recent')}>
      {isLoading && <Spinner />}
      {error !== undefined && (
        <EmptyRow
          icon={CloudOff}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {imports?.length === 0 && <EmptyRow icon={History} message={t('calendarExchange.import.noRecent')} />}
      {imports?.map((item) => (
        <ImportRow key={item.id} item={item} onUndone={retry} />
      ))}
    </Section>
  );
}
