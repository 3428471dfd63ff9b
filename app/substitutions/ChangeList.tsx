import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { groupItems } from '@/domain/grouping';
import { useDateFormat } from '@/locales/useDateFormat';

// The list is not virtualized, and an export can hold a whole school year.
const MAX_SHOWN_CHANGES = 50;

interface ChangeListProps<Change> {
  /** In date order. */
  changes: Change[];
  renderChange: (change: Change) => ReactElement;
}

/** Lists `changes` under their dates. */
export function ChangeList<Change extends { date: string }>({
  changes,
  renderChange,
}: ChangeListProps<Change>): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const changesByDate = groupItems(changes.slice(0, MAX_SHOWN_CHANGES), ({ date }) => date);
  const omittedCount = changes.length - MAX_SHOWN_CHANGES;
  return (
    <>
      {[...changesByDate].map(([date, dayChanges]) => (
        <Section
          key={date}
          title={formatDate(date, 'day')}
          note={t('timetable.changeCount', { count: dayChanges.length })}
        >
          {dayChanges.map((change, index) => (
            <Fragment key={index}>{renderChange(change)}</Fragment>
          ))}
        </Section>
      ))}
      {omittedCount > 0 && <Hint text={t('substitutions.moreChanges', { count: omittedCount })} />}
    </>
  );
}
