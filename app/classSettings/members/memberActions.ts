import type { Schemas } from '@/services/api/types';

export type MemberAction = 'promote' | 'demote' | 'resign' | 'convertToParent' | 'remove' | 'readmit';

/** What an admin can do with `member`. Admins end their own membership in the class settings. */
export function listMemberActions({ role, status }: Schemas['Member'], isSelf: boolean): MemberAction[] {
  if (status === 'removed') {
    return ['readmit'];
  }
  switch (role) {
    case 'admin':
      return isSelf ? ['resign'] : ['demote', 'remove'];
    case 'member':
      return ['promote', 'convertToParent', 'remove'];
    case 'parent':
      return ['remove'];
  }
}
