import CalendarOff from 'lucide-react-native/icons/calendar-off';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useIsSmallPhone } from '@/components/common/useLayout';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { SPACING } from '@/constants/layout';
import { WEEKDAYS, type FreeDayColumn } from '@/domain/timetable/week';
import { CELL_GAP, gridStyles, MAX_GRID_FONT_SCALE } from './gridLayout';
import { GridText } from './GridText';
import { NextSchoolDayButton } from './NextSchoolDayButton';

const ROTATED_LABEL_WIDTH = 300;
const MIN_DAYS_FOR_UPRIGHT_LABEL = 3;

/** Replaces the lessons on days without school. */
export function FreeDays({ column: { name, date, dayCount } }: { column: FreeDayColumn }): ReactElement {
  const { t } = useTranslation();
  const { surface, dashed } = useSurfaceStyles();
  const isSmallPhone = useIsSmallPhone();
  const label = name ?? t('timetable.noDates');
  const tone = name === undefined ? 'textMuted' : 'success';
  return (
    // The basis is the gaps of the columns that it spans, which keeps it aligned with their headers.
    <View style={{ flexGrow: dayCount, flexBasis: dayCount * CELL_GAP }}>
      <View style={[surface, dashed, gridStyles.column, styles.block]}>
        {dayCount >= MIN_DAYS_FOR_UPRIGHT_LABEL ? (
          <>
            <Icon icon={name === undefined ? CalendarOff : TreePalm} size={36} tone={tone} />
            <Text
              variant={isSmallPhone ? 'secondary' : 'body'}
              weight="medium"
              tone={tone}
              align="center"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={styles.uprightLabel}
            >
              {label}
            </Text>
            {dayCount === WEEKDAYS.length && <NextSchoolDayButton date={date} />}
          </>
        ) : (
          <View style={styles.rotatedLabel}>
            <GridText variant="body" weight="medium" tone={tone}>
              {label}
            </GridText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: CELL_GAP, gap: SPACING.md, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  uprightLabel: { paddingHorizontal: SPACING.xs },
  rotatedLabel: { width: ROTATED_LABEL_WIDTH, transform: [{ rotate: '-90deg' }] },
});
