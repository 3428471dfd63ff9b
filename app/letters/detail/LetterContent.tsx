import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { LinkedText } from '@/components/ui/linkedText/LinkedText';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useUserClass } from '@/stores/classes';
import { useChildLabel } from '@/stores/letters';
import { useRecord } from '@/stores/records';
import { AttachmentView } from '../../attachments/AttachmentView';
import { showErrorToast } from '../../shell/errorMessages';

const MAX_DISPLAY_TITLE_LENGTH = 40;

export function LetterContent({ letter }: { letter: Schemas['Letter'] }): ReactElement {
  const { classId, authorId, title, body, attachment, sentAt } = letter;
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const className = useUserClass(classId)?.schoolClass.name;
  const childLabel = useChildLabel(classId);
  const name = useRecord('members', classId, authorId ?? '')?.displayName;
  const sender = name ? t('letters.from', { name }) : t('letters.fromFormerAdmin');
  return (
    <VStack gap="md">
      <VStack gap="none">
        <Text variant="secondary" tone="textMuted">
          {joinPhrases(childLabel, className, sender, formatDate(sentAt, 'shortDay'))}
        </Text>
        <Text role="heading" variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'} selectable>
          {title}
        </Text>
      </VStack>
      <LinkedText text={body} selectable onLinkError={showErrorToast} style={styles.body} />
      {attachment && <AttachmentView attachment={attachment} />}
    </VStack>
  );
}

const styles = StyleSheet.create({ body: { lineHeight: 23 } });
