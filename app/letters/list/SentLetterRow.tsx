import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Icon } from '@/components/common/Icon';
import { RowFrame } from '@/components/common/Row';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { SentLetter } from '@/stores/letters';
import { ReceiptProgress } from '../ReceiptProgress';
import { useProgressLabel } from '../useProgressLabel';
import type { LetterRowProps } from './types';

export function SentLetterRow({ letter, isSelected, onOpen }: LetterRowProps<SentLetter>): ReactElement {
  const formatDate = useDateFormat();
  const subtitle = joinPhrases(useProgressLabel()(letter), formatDate(letter.sentAt, 'dayAndMonth'));
  return (
    <RowFrame label={`${letter.title}, ${subtitle}`} isSelected={isSelected} onPress={() => onOpen(letter.id)}>
      <Icon icon={Mail} size={24} />
      <VStack gap="xs" fills>
        <VStack gap="none">
          <Text weight="medium">{letter.title}</Text>
          <Text variant="secondary" tone="textMuted">
            {subtitle}
          </Text>
        </VStack>
        {letter.waitingCount > 0 && <ReceiptProgress letter={letter} isThin />}
      </VStack>
      <Icon icon={ChevronRight} size={18} />
    </RowFrame>
  );
}
