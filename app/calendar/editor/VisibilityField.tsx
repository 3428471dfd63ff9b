import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { HStack } from '@/components/common/Stack';
import { Section } from '@/components/ui/Section';
import type { Schemas } from '@/services/api/types';
import { useIsAdmin } from '../../navigation/conditions';

type Visibility = Schemas['Event']['visibility'];

interface VisibilityFieldProps {
  value: Visibility;
  onChange: (value: Visibility) => void;
}

export function VisibilityField({ value, onChange }: VisibilityFieldProps): ReactElement {
  const { t } = useTranslation();
  const visibilities: Visibility[] = useIsAdmin() ? ['class', 'school', 'private'] : ['class', 'private'];
  const label = t('calendar.fields.visibility');
  return (
    <Section title={label} note={t(`calendar.visibilityNotes.${value}`)}>
      <HStack>
        <SegmentedControl
          label={label}
          options={visibilities.map((option) => ({ value: option, label: t(`calendar.visibilities.${option}`) }))}
          value={value}
          onChange={onChange}
        />
      </HStack>
    </Section>
  );
}
