import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { BORDER_WIDTH } from '@/constants/layout';
import { countPeriods, isTakingPlace, type Lesson } from '@/domain/timetable/lesson';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { createThemedStyles, useTheme } from '@/stores/theme';
import { formatPeriods } from '../lessonText';
import { useLessonSubject } from '../useLessonSubject';
import { getCellDetails, listCellBands, type CellSize } from './cellContent';
import { gridStyles } from './gridLayout';
import { GridText } from './GridText';
import { HomeworkBadge } from './HomeworkBadge';

const NAME_VARIANTS = { detailed: 'body', regular: 'body', narrow: 'secondary', tiny: 'caption' } as const;
const MAX_FULL_SIZE_SHORT_NAME_LENGTH = 5;

interface LessonCellProps {
  lesson: Lesson;
  tasks: Schemas['Task'][];
  size: CellSize;
  isRunning: boolean;
  onPress: () => void;
}

export function LessonCell({ lesson, tasks, size, isRunning, onPress }: LessonCellProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const theme = useTheme();
  const styles = useStyles();
  const { surface } = useSurfaceStyles();
  const { name, shortName, color, fillColor, icon } = useLessonSubject(lesson);
  const { change } = lesson;
  const isCancelled = !isTakingPlace(lesson);
  const homework = tasks.filter(({ type }) => type === 'homework');
  const hasExam = tasks.some(({ type }) => type === 'exam');

  const isTall = countPeriods(lesson) > 1;
  const title = size === 'detailed' ? name : shortName;
  const hasLongShortName = size !== 'detailed' && shortName.length > MAX_FULL_SIZE_SHORT_NAME_LENGTH;
  const wrapsTitle = (size === 'tiny' || size === 'narrow') && shortName.includes(' ');
  const bands = listCellBands(t, lesson, hasExam, size);
  const details = getCellDetails(lesson, bands, size);
  const contentColor = isCancelled ? undefined : color;
  // Voice control needs the visible text in the label, and a screen reader needs what the abbreviations stand for.
  const visibleTexts = [title, details, ...bands.map((band) => band.label)];
  const changeName = change && t(`timetable.changes.${change.kind}`);
  const label = joinPhrases(
    name,
    `${formatDate(lesson.date, 'weekday')}, ${formatPeriods(t, lesson)}`,
    ...visibleTexts,
    changeName && !visibleTexts.includes(changeName) && changeName,
    homework.length > 0 && t('tasks.types.homework'),
    isRunning && t('timetable.now'),
  );

  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[
        surface,
        styles.cell,
        { borderColor: color, backgroundColor: fillColor },
        change && (isCancelled ? styles.cancelled : styles.changed),
        isRunning && styles.running,
      ]}
    >
      <View style={styles.content}>
        {isTall && <Icon icon={icon} size={size === 'tiny' ? 16 : 20} tone="textMuted" color={contentColor} />}
        <GridText
          variant={hasLongShortName ? 'caption' : NAME_VARIANTS[size]}
          weight="semibold"
          tone="textMuted"
          color={contentColor}
          isStruck={isCancelled}
          numberOfLines={wrapsTitle ? 2 : 1}
          style={isTall && styles.titleBelowIcon}
        >
          {title}
        </GridText>
        {details !== '' && <GridText tone="textMuted">{details}</GridText>}
      </View>
      {bands.map((band) => (
        <View key={band.tone} style={[styles.band, { backgroundColor: theme[band.tone] }]}>
          <GridText
            weight="semibold"
            tone="onPrimary"
            style={[gridStyles.smallText, size === 'tiny' && styles.tinyBandText]}
          >
            {band.label}
          </GridText>
        </View>
      ))}
      {homework.length > 0 && <HomeworkBadge homework={homework} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  cell: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  band: { paddingVertical: 1 },
  tinyBandText: { fontSize: 10, letterSpacing: -0.3 },
  titleBelowIcon: { marginTop: 4 },
  changed: { borderWidth: BORDER_WIDTH, borderColor: theme.warning },
  cancelled: {
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: theme.danger,
    backgroundColor: 'transparent',
  },
  running: { borderWidth: 3, borderLeftWidth: 3, borderRightWidth: 3, borderColor: theme.primary },
}));
