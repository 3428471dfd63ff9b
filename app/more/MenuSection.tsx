import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { HStack } from '@/components/common/Stack';
import { Section } from '@/components/ui/Section';
import type { MenuItem } from './menuItem';
import { MenuTile } from './MenuTile';

export function MenuSection({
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
