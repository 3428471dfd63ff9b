import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { HStack } from '@/components/common/Stack';
import { Columns } from '@/components/ui/Columns';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { groupItems } from '@/domain/grouping';
import { joinPhrases } from '@/locales/joinPhrases';
import { useActiveClass } from '@/stores/classes';
import { useCurrentUser } from '@/stores/records';
import { EmailVerificationRow } from '../auth/EmailVerificationRow';
import { SignOutButton } from '../auth/SignOutButton';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import type { MenuItem } from './menuItem';
import { MenuTile } from './MenuTile';
import { useMenuItems } from './useMenuItems';

function MenuSection({
  group,
  items,
}: {
  group: MenuItem['group'];
  items: MenuItem[] | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = ({ screen }: MenuItem): void => navigation.dispatch(CommonActions.navigate(screen));
  if (!items) {
    return null;
  }
  return (
    <Section title={t(`shell.menuGroups.${group}`)}>
      {group === 'mine' ? (
        <HStack gap="row" wraps>
          {items.map((item) => (
            <MenuTile key={item.screen} item={item} onPress={() => openScreen(item)} />
          ))}
        </HStack>
      ) : (
        items.map((item) => (
          <Row
            key={item.screen}
            icon={item.icon}
            title={item.title}
            subtitle={item.subtitle}
            onPress={() => openScreen(item)}
          />
        ))
      )}
    </Section>
  );
}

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
