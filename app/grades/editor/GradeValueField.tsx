import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorText } from '@/components/common/ErrorText';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TextInput, type TextInputProps } from '@/components/common/TextInput';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { SPACING } from '@/constants/layout';
import { FONT_FAMILY, TEXT_VARIANTS } from '@/constants/typography';
import { parseGradeValue } from '@/domain/grades/input';
import { findEquivalentGrade, type GradeScale } from '@/domain/grades/scales';
import { useGradeFormat } from '../useGradeFormat';
import { GradeKeypad } from './GradeKeypad';

interface GradeValueFieldProps extends Pick<TextInputProps, 'ref'> {
  scale: GradeScale;
  /** The text as typed. */
  value: string;
  onChange: (text: string) => void;
  errorMessage: string | undefined;
}

function ValueCaption({ value, scale }: { value: number; scale: GradeScale }): ReactElement {
  const { t } = useTranslation();
  const { formatGrade, formatNumber } = useGradeFormat();
  const equivalentGrade = scale === '0-15' ? findEquivalentGrade(value) : undefined;
  return (
    <Text variant="secondary" tone="textMuted" style={styles.caption}>
      {equivalentGrade === undefined
        ? t('grades.countsAs', { value: formatNumber(value) })
        : t('grades.equivalentGrade', { grade: formatGrade({ value: equivalentGrade, scale: '1-6' }) })}
    </Text>
  );
}

/** The keypad replaces the on-screen keyboard; a hardware keyboard still types into the field. */
export function GradeValueField({ ref, scale, value, onChange, errorMessage }: GradeValueFieldProps): ReactElement {
  const { t } = useTranslation();
  const { surface, outline, danger } = useSurfaceStyles();
  const parsedValue = parseGradeValue(value, scale);
  return (
    <>
      <HStack style={[surface, errorMessage ? danger : outline]}>
        <TextInput
          ref={ref}
          label={t(`grades.value.${scale}`)}
          placeholder={t(`grades.value.${scale}`)}
          value={value}
          onChangeText={onChange}
          inputMode="none"
          autoComplete="off"
          autoCorrect={false}
          style={styles.input}
        />
        {parsedValue !== undefined && <ValueCaption value={parsedValue} scale={scale} />}
      </HStack>
      <ErrorText message={errorMessage} />
      <GradeKeypad scale={scale} value={value} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: TEXT_VARIANTS.display.fontSize, fontFamily: FONT_FAMILY.medium },
  caption: { paddingRight: SPACING.md },
});
