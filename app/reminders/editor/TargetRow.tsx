import type { ReactElement } from 'react';
import { Row } from '@/components/common/Row';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { TargetReference } from '@/stores/reminders';
import { useOpenTarget } from '../../notifications/useOpenTarget';
import { useReminderAppearance } from '../useReminderAppearance';

interface TargetRowProps {
  reference: TargetReference;
  /** Shows when the item is no longer available. */
  fallbackTitle: string;
  opensTarget: boolean;
}

/** The task or event that a reminder is about. */
export function TargetRow({ reference, fallbackTitle, opensTarget }: TargetRowProps): ReactElement {
  const formatDate = useDateFormat();
  const openTarget = useOpenTarget();
  const { target, category, icon, color, fillColor } = useReminderAppearance(reference);
  if (!target) {
    return <Row icon={icon} title={fallbackTitle} />;
  }
  const targetType = target.kind === 'event' ? 'event' : 'task';
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={target.title}
      subtitle={joinPhrases(
        category,
        formatDate(target.date, 'shortDay'),
        target.startAt && formatDate(target.startAt, 'time'),
      )}
      style={{ borderColor: color, backgroundColor: fillColor }}
      onPress={opensTarget ? () => openTarget({ ...reference, targetType }) : undefined}
    />
  );
}
