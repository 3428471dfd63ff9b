import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { ErrorText } from '@/components/common/ErrorText';
import { StatusCard } from '@/components/ui/StatusCard';
import { joinPhrases } from '@/locales/joinPhrases';
import { useActiveClass } from '@/stores/classes';
import { usePlanSettings, useSubstitutionFeed } from '@/stores/substitutions';
import { translateErrorCode } from '../shell/errorMessages';
import { SkippedRowsNotice } from './SkippedRowsNotice';
import { usePlanTime } from './useSubstitutionCaption';

/** Says where the plan comes from and how old it is. Admins also see why a fetch failed. */
export function PlanStatus(): ReactElement | null {
  const { t } = useTranslation();
  const isAdmin = useActiveClass().role === 'admin';
  const feed = useSubstitutionFeed();
  const { className, skippedValues } = usePlanSettings();
  const time = usePlanTime();
  if (time === undefined) {
    return null;
  }
  const title = t('substitutions.asOf', { time });
  const source = feed ? t(`substitutions.formats.${feed.format}`) : t('substitutions.uploadedFile');
  return (
    <>
      {feed?.failure ? (
        <StatusCard icon={CloudOff} title={title} subtitle={t('substitutions.outdated')} />
      ) : (
        <StatusCard
          icon={feed ? CalendarSync : FileCheck}
          title={title}
          subtitle={joinPhrases(source, t('classes.className', { name: className }))}
        />
      )}
      {isAdmin && feed?.failure && (
        <Card>
          <ErrorText message={translateErrorCode(feed.failure)} />
        </Card>
      )}
      {isAdmin && <SkippedRowsNotice values={skippedValues} />}
    </>
  );
}
