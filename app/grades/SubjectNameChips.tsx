import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { HStack } from '@/components/common/Stack';
import { useSubjectStyleLookup } from './useSubjectStyleLookup';

interface SubjectNameChipsProps {
  names: string[];
  value: string;
  onChange: (name: string) => void;
}

/** Chooses a subject by name, which also covers subjects that the class no longer has. */
export function SubjectNameChips({ names, value, onChange }: SubjectNameChipsProps): ReactElement {
  const { t } = useTranslation();
  const getStyle = useSubjectStyleLookup();
  return (
    <HStack role="radiogroup" aria-label={t('grades.subject')} gap="row" wraps>
      {names.map((name) => {
        const { icon, ...colors } = getStyle(name);
        const isSelected = name === value;
        return (
          <Chip
            key={name}
            {...colors}
            label={name}
            icon={isSelected ? Check : icon}
            isSelected={isSelected}
            onPress={() => onChange(name)}
          />
        );
      })}
    </HStack>
  );
}
