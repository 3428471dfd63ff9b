import { CommonActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { HStack } from '@/components/common/Stack';
import { Section } from '@/components/ui/Section';
import type { MenuItem } from './menuItem';
import { MenuTile } from './MenuTile';

// One changed subtitle renders the whole menu, also while its tab is hidden.
const MenuEntry = memo(function MenuEntry(item: MenuItem): ReactElement {
  const navigation = useNavigation();
  const handlePress = (): void => navigation.dispatch(CommonActions.navigate(item.screen));
  return item.group === 'mine' ? (
    <MenuTile item={item} onPress={handlePress} />
  ) : (
    <Row icon={item.icon} title={item.title} subtitle={item.subtitle} onPress={handlePress} />
  );
});

export function MenuSection({
  group,
  items,
}: {
  group: MenuItem['group'];
  items: MenuItem[] | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!items) {
    return null;
  }
  const entries = items.map((item) => <MenuEntry key={item.screen} {...item} />);
  return (
    <Section title={t(`shell.menuGroups.${group}`)}>
      {group === 'mine' ? (
        <HStack gap="row" wraps>
          {entries}
        </HStack>
      ) : (
        entries
      )}
    </Section>
  );
}
