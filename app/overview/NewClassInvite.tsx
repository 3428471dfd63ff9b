import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveClass } from '@/stores/classes';
import { useRecords } from '@/stores/records';
import { InviteCard } from '../classes/InviteCard';

/** Renders the invite card until a second student has joined. */
export function NewClassInvite(): ReactElement | null {
  const { t } = useTranslation();
  const { classId, schoolClass } = useActiveClass();
  const studentCount = useRecords('members', classId).filter(
    ({ role, status }) => role !== 'parent' && status === 'active',
  ).length;
  if (studentCount > 1 || schoolClass.inviteCode === null) {
    return null;
  }
  return (
    <InviteCard headline={t('classes.inviteHeadline', { name: schoolClass.name })} code={schoolClass.inviteCode} />
  );
}
