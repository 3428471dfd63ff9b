import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/components/common/FormRow';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useMemberName } from '@/stores/classes';

type Authorship = Pick<Schemas['Task'], 'createdBy' | 'createdAt' | 'updatedBy' | 'updatedAt'>;

/** Names who created a shared record and who last changed it. */
export function AuthorshipRows({ record }: { record: Authorship }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const getMemberName = useMemberName();
  const describeEdit = (userId: string | null, instant: string): string =>
    joinPhrases(formatDate(instant, 'dateAndTime'), getMemberName(userId));
  return (
    <>
      <ValueRow label={t('sync.createdBy')} value={describeEdit(record.createdBy, record.createdAt)} />
      {record.updatedAt !== record.createdAt && (
        <ValueRow label={t('sync.updatedBy')} value={describeEdit(record.updatedBy, record.updatedAt)} />
      )}
    </>
  );
}
