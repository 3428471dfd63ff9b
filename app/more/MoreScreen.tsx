import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/ui/Columns';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { groupItems } from '@/domain/grouping';
import { joinPhrases } from '@/locales/joinPhrases';
import { useActiveClass } from '@/stores/classes';
import { useCurrentUser } from '@/stores/records';
import { EmailVerificationRow } from '../auth/EmailVerificationRow';
import { SignOutButton } from '../auth/SignOutButton';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { MenuSection } from './MenuSection';
import { useMenuItems } from './useMenuItems';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { role } = useActiveClass();
  const itemsByGroup = groupItems(useMenuItems(), (item) => item.group);
  return (
    <Screen
      title={t('shell.tabs.More')}
      caption={joinPhrases(user?.displayName, t(`classes.roles.${role}`))}
      headerAccessory={<ClassSwitcher />}
    >
      <ScrollContent>
        <EmailVerificationRow />
        <Columns>
          <>
            <MenuSection group="mine" items={itemsByGroup.get('mine')} />
            <MenuSection group="class" items={itemsByGroup.get('class')} />
          </>
          <>
            <MenuSection group="account" items={itemsByGroup.get('account')} />
            <SignOutButton />
          </>
        </Columns>
      </ScrollContent>
    </Screen>
  );
}
