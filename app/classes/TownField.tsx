import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormRow } from '@/components/common/FormRow';
import { PickerTrigger } from '@/components/common/PickerTrigger';
import type { Schemas } from '@/services/api/types';
import { TownSearchSheet } from './TownSearchSheet';

interface TownFieldProps {
  townName: string | undefined;
  onChange: (town: Schemas['Town']) => void;
}

export function TownField({ townName, onChange }: TownFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FormRow label={t('classes.town')}>
      <PickerTrigger
        label={t('classes.town')}
        text={townName ?? t('common.search')}
        isPlaceholder={townName === undefined}
        icon={Search}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TownSearchSheet title={t('classes.schoolTown')} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </FormRow>
  );
}
