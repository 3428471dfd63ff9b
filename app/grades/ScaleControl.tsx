import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { HStack } from '@/components/common/Stack';
import { GRADE_SCALES, type GradeScale } from '@/domain/grades/scales';

export function ScaleControl(props: { value: GradeScale; onChange: (scale: GradeScale) => void }): ReactElement {
  const { t } = useTranslation();
  const options = GRADE_SCALES.map((value) => ({ value, label: t(`grades.scales.${value}`) }));
  return (
    <HStack>
      <SegmentedControl {...props} label={t('grades.scale')} options={options} isCompact />
    </HStack>
  );
}
