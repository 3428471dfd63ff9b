import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { RowFrame } from '@/components/common/Row';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { summarizeNote } from '@/domain/notes';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useIsUnsent } from '@/stores/records';

interface NoteRowProps {
  note: Schemas['Note'];
  isSelected: boolean;
  onPress: () => void;
}

export function NoteRow({ note, ...frameProps }: NoteRowProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const isUnsent = useIsUnsent('notes', note.id);
  const { heading, excerpt } = summarizeNote(note);
  return (
    <RowFrame {...frameProps} label={null}>
      <VStack gap="xs" fills>
        <Text weight="medium" numberOfLines={2}>
          {heading || t('notes.untitled')}
        </Text>
        {excerpt !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
        <Text variant="caption" tone="textMuted">
          {joinPhrases(formatDate(note.updatedAt, 'dateAndTime'), isUnsent && t('sync.unsent'))}
        </Text>
      </VStack>
      {isUnsent && <Icon icon={Clock} size={18} />}
    </RowFrame>
  );
}
