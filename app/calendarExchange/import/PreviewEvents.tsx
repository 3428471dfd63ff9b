import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import { useEventTimeFormat } from '../../calendar/useEventTimeFormat';

const CHANGE_ICONS = { created: CalendarPlus, updated: CalendarSync, removed: CalendarMinus };

interface PreviewEventsProps {
  result: Schemas['CalendarImportResult'];
  change: Schemas['CalendarImportPreviewEvent']['change'];
}

export function PreviewEvents({ result, change }: PreviewEventsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatPeriod } = useEventTimeFormat();
  const events = result.preview.filter((event) => event.change === change);
  const hiddenCount = result[`${change}Count`] - events.length;
  if (events.length === 0) {
    return null;
  }
  return (
    <Section title={t(`calendarExchange.import.changes.${change}`)}>
      {events.map((event) => (
        <Row
          key={event.id}
          icon={CHANGE_ICONS[change]}
          title={event.title}
          subtitle={joinPhrases(formatPeriod(event), event.location)}
        />
      ))}
      {hiddenCount > 0 && <Hint text={t('calendarExchange.import.moreEvents', { count: hiddenCount })} />}
    </Section>
  );
}
