import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { joinPhrases } from '@/locales/joinPhrases';
import { Icon } from '../common/Icon';
import type { Option } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { VStack } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useSurfaceStyles } from '../common/useSurfaceStyles';

export interface OptionListProps<Value> {
  label: string;
  options: (Option<Value> & { description?: string; icon?: LucideIcon; iconColor?: string })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({ label, options, value, onChange }: OptionListProps<Value>): ReactElement {
  const { surface, outline } = useSurfaceStyles();
  return (
    <VStack role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={joinPhrases(option.label, option.description)}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[surface, styles.option, isSelected && outline]}
          >
            {option.icon && <Icon icon={option.icon} color={option.iconColor} />}
            <VStack gap="none" fills>
              <Text weight={isSelected ? 'semibold' : 'regular'}>{option.label}</Text>
              {option.description !== undefined && (
                <Text variant="secondary" tone="textMuted">
                  {option.description}
                </Text>
              )}
            </VStack>
            {isSelected && <Icon icon={Check} />}
          </Touchable>
        );
      })}
    </VStack>
  );
}

/** An option list in a sheet that closes on a choice. */
export function OptionSheet<Value>({
  onChange,
  onClose,
  ...listProps
}: OptionListProps<Value> & { onClose: () => void }): ReactElement {
  function handleChange(value: Value): void {
    onClose();
    onChange(value);
  }
  return (
    <Sheet title={listProps.label} onClose={onClose}>
      <OptionList {...listProps} onChange={handleChange} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
