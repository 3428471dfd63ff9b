import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIsSmallPhone } from '@/components/common/useLayout';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { LARGE_FONT_SCALE, ROW_GAP, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { joinPhrases } from '@/locales/joinPhrases';
import { useActiveClass } from '@/stores/classes';
import { useParentSummary } from '@/stores/letters';
import { setPreferences } from '@/stores/preferences';
import { useTheme } from '@/stores/theme';
import { AddClassButtons } from './AddClassButtons';
import { ClassList } from './ClassList';

const MAX_WIDTH = 132;

export const ClassSwitcher = memo(function ClassSwitcher({
  tone = 'text',
}: {
  tone?: 'text' | 'onSummaryCard';
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  // A wider switcher would break the words of the title beside it.
  const maxFontScale = useIsSmallPhone() ? 1 : LARGE_FONT_SCALE;
  const { outline } = useSurfaceStyles();
  const { classId, schoolClass } = useActiveClass();
  const name = joinPhrases(useParentSummary(classId).childLabel, schoolClass.name);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function handleSelect(activeClassId: string): void {
    closeSheet();
    setPreferences({ activeClassId });
  }

  return (
    <>
      <Touchable
        label={t('classes.switchClass', { name })}
        onPress={() => setIsOpen(true)}
        style={[outline, styles.trigger, { borderColor: theme[tone] }]}
      >
        <Text weight="medium" tone={tone} numberOfLines={1} ellipsizeMode="middle" maxFontSizeMultiplier={maxFontScale}>
          {name}
        </Text>
        <Icon icon={ChevronDown} size={16} tone={tone} />
      </Touchable>
      {isOpen && (
        <Sheet
          title={t('classes.pickerTitle')}
          onClose={closeSheet}
          actions={<AddClassButtons onNavigate={closeSheet} />}
        >
          <ClassList selectedClassId={classId} onSelect={handleSelect} />
        </Sheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  trigger: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: MAX_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
});
