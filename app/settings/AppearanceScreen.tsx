import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Section } from '@/components/ui/Section';
import { BORDER_WIDTH, LARGE_FONT_SCALE, RADIUS, ROW_GAP, SPACING } from '@/constants/layout';
import { PALETTE_NAMES, PALETTES, type PaletteName } from '@/constants/palettes';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { useTheme } from '@/stores/theme';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

/** A miniature Overview in the palette's colors. */
function PalettePreview({ paletteName, isSelected }: { paletteName: PaletteName; isSelected: boolean }): ReactElement {
  const { t } = useTranslation();
  const palette = PALETTES[paletteName][useTheme().isDark ? 'dark' : 'light'];
  const label = t(`settings.palettes.${paletteName}`);
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => setPreferences({ paletteName })}
      style={styles.option}
    >
      <LinearGradient
        colors={palette.backgroundGradient}
        style={[styles.preview, { borderColor: isSelected ? palette.primary : palette.divider }]}
      >
        <LinearGradient colors={palette.summaryCardGradient} style={styles.card} />
        {palette.subjectColors.slice(0, 2).map((color) => (
          <View key={color} style={[styles.row, { backgroundColor: palette.surface, borderColor: color }]} />
        ))}
        <HStack style={styles.label}>
          <Text weight="medium" color={palette.text} maxFontSizeMultiplier={LARGE_FONT_SCALE}>
            {label}
          </Text>
          {isSelected && <Icon icon={Check} size={20} color={palette.text} />}
        </HStack>
      </LinearGradient>
    </Touchable>
  );
}

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { colorScheme, paletteName } = usePreferences();
  return (
    <DetailScreen title={t('settings.appearance')} caption={t('settings.appearanceCaption')}>
      <Section title={t('settings.colorScheme')}>
        <HStack>
          <SegmentedControl
            label={t('settings.colorScheme')}
            options={COLOR_SCHEMES.map((value) => ({ value, label: t(`settings.colorSchemes.${value}`) }))}
            value={colorScheme}
            onChange={(value) => setPreferences({ colorScheme: value })}
          />
        </HStack>
      </Section>
      <Section title={t('settings.palette')}>
        <HStack role="radiogroup" aria-label={t('settings.palette')} wraps>
          {PALETTE_NAMES.map((name) => (
            <PalettePreview key={name} paletteName={name} isSelected={name === paletteName} />
          ))}
        </HStack>
      </Section>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexBasis: '40%' },
  preview: { gap: ROW_GAP, padding: SPACING.md, borderWidth: BORDER_WIDTH, borderRadius: RADIUS.sheet },
  card: { height: 44, borderRadius: RADIUS.control },
  row: { height: 22, borderLeftWidth: BORDER_WIDTH, borderRightWidth: BORDER_WIDTH, borderRadius: RADIUS.control },
  label: { justifyContent: 'space-between', paddingTop: SPACING.xs },
});
