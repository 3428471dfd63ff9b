import { useTranslation } from 'react-i18next';
import { useActiveClass } from '@/stores/classes';
import { useActiveMembers } from '@/stores/members';

/** Counts the people whom the user may see, such as "27 members, 24 parents". */
export function useMemberSummary(): string {
  const { t } = useTranslation();
  const { role } = useActiveClass();
  const members = useActiveMembers();
  const parentCount = members.filter((member) => member.role === 'parent').length;
  const studentCount = members.length - parentCount;

  if (role === 'parent') {
    return t('classSettings.adminCount', { count: studentCount });
  }
  const studentSummary = t('classSettings.memberCount', { count: studentCount });
  return parentCount > 0
    ? `${studentSummary}, ${t('classSettings.parentCount', { count: parentCount })}`
    : studentSummary;
}
