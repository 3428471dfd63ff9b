import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { HStack } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { Section } from '@/components/ui/Section';
import { getSubjectStyle, SUBJECT_ICONS } from '@/components/ui/subjectStyle';
import { ROW_GAP, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/stores/theme';
import type { SubjectFormValues } from './subjectFormValues';

interface SwatchProps {
  label: string;
  icon: LucideIcon | undefined;
  color: string;
  fillColor: string;
  isSelected: boolean;
  onPress: () => void;
}

function Swatch({ label, icon, color, fillColor, isSelected, onPress }: SwatchProps): ReactElement {
  const { surface } = useSurfaceStyles();
  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        label={label}
        aria-checked={isSelected}
        onPress={onPress}
        style={[surface, styles.swatch, { borderColor: color, backgroundColor: isSelected ? color : fillColor }]}
      >
        {icon && <Icon icon={icon} tone="onPrimary" color={isSelected ? undefined : color} />}
      </Touchable>
    </View>
  );
}

export const AppearanceFields = memo(function AppearanceFields({
  control,
}: {
  control: Control<SubjectFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { field: colorField } = useController({ control, name: 'colorIndex' });
  const { field: iconField } = useController({ control, name: 'icon' });
  const { color } = getSubjectStyle(theme, { colorIndex: colorField.value, icon: iconField.value });
  const colorNames = Object.values(t('subjects.colors', { returnObjects: true }));
  const iconNames: Record<string, string> = t('subjects.icons', { returnObjects: true });
  return (
    <>
      <Section title={t('subjects.fields.colorIndex')} note={colorNames[colorField.value]}>
        <HStack gap="none" wraps style={styles.grid} role="radiogroup" aria-label={t('subjects.fields.colorIndex')}>
          {colorNames.map((colorName, colorIndex) => (
            <Swatch
              key={colorName}
              {...getSubjectStyle(theme, { colorIndex, icon: iconField.value })}
              label={colorName}
              icon={colorIndex === colorField.value ? Check : undefined}
              isSelected={colorIndex === colorField.value}
              onPress={() => colorField.onChange(colorIndex)}
            />
          ))}
        </HStack>
      </Section>
      <Section title={t('subjects.fields.icon')} note={iconNames[iconField.value]}>
        <HStack gap="none" wraps style={styles.grid} role="radiogroup" aria-label={t('subjects.fields.icon')}>
          {Object.entries(SUBJECT_ICONS).map(([name, icon]) => (
            <Swatch
              key={name}
              label={iconNames[name] ?? name}
              icon={icon}
              color={color}
              fillColor={theme.surface}
              isSelected={name === iconField.value}
              onPress={() => iconField.onChange(name)}
            />
          ))}
        </HStack>
      </Section>
    </>
  );
});

const styles = StyleSheet.create({
  grid: { margin: -ROW_GAP / 2 },
  // Six columns are the most that keep a swatch 44 points wide on a small phone.
  cell: { width: '16.66%', padding: ROW_GAP / 2 },
  swatch: { height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
