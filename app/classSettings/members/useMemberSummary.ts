import { useTranslation } from 'react-i18next';
import { useActiveClass } from '@/stores/classes';
import { useRoleCount } from '@/stores/members';

/** Counts the people whom the user may see, such as "27 members, 24 parents". */
export function useMemberSummary(): string {
  const { t } = useTranslation();
  const { role } = useActiveClass();
  const parentCount = useRoleCount('parent');
  const studentCount = useRoleCount('admin') + useRoleCount('member');
  if (role === 'parent') {
    return t('classSettings.adminCount', { count: studentCount });
  }
  const studentSummary = t('classSettings.memberCount', { count: studentCount });
  return parentCount > 0
    ? `${studentSummary}, ${t('classSettings.parentCount', { count: parentCount })}`
    : studentSummary;
}
