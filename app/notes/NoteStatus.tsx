import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsSmallPhone } from '@/components/common/useLayout';
import { LARGE_FONT_SCALE } from '@/constants/layout';
import { MAX_NOTE_BODY_LENGTH } from '@/constants/limits';
import type { NoteDraft } from '@/stores/notes/noteDraft';
import { useIsUnsent } from '@/stores/records';

const STATUS_ICONS = { new: LockKeyhole, unsaved: Pencil, unsent: Clock, saved: Check };

interface NoteStatusProps {
  noteId: string;
  draft: NoteDraft | undefined;
  hasUnsavedText: boolean;
}

/** Says where the text is stored, and how much of the length limit it uses. */
export function NoteStatus({ noteId, draft, hasUnsavedText }: NoteStatusProps): ReactElement {
  const { t } = useTranslation();
  const isUnsent = useIsUnsent('notes', noteId);
  // The status shares its bar with three buttons.
  const maxFontScale = useIsSmallPhone() ? 1 : LARGE_FONT_SCALE;

  function getStatus(): keyof typeof STATUS_ICONS {
    if (!draft) {
      return 'new';
    }
    if (hasUnsavedText) {
      return 'unsaved';
    }
    return isUnsent ? 'unsent' : 'saved';
  }

  const status = getStatus();
  return (
    <VStack gap="none" fills isCentered>
      <HStack gap="row">
        <Icon icon={STATUS_ICONS[status]} size={16} />
        <Text variant="secondary" weight="medium" numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
          {t(`notes.statuses.${status}`)}
        </Text>
      </HStack>
      <Text variant="caption" tone="textMuted" align="center" maxFontSizeMultiplier={maxFontScale}>
        {t('notes.length', { length: draft?.body.length ?? 0, maxLength: MAX_NOTE_BODY_LENGTH })}
      </Text>
    </VStack>
  );
}
