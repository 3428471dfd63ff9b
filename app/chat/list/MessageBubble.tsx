import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Avatar, useUserColors } from '@/components/ui/Avatar';
import { LinkedText } from '@/components/ui/linkedText/LinkedText';
import { BORDER_WIDTH, FORM_MAX_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import type { MessageEntry } from '@/domain/chatEntries';
import { useDateFormat } from '@/locales/useDateFormat';
import { createThemedStyles } from '@/stores/theme';
import { AttachmentView } from '../../attachments/AttachmentView';
import { showErrorToast } from '../../shell/errorMessages';

interface MessageBubbleProps extends MessageEntry {
  authorName: string;
  isOwn: boolean;
  onSelect: (messageId: string) => void;
}

/** The whole bubble opens the message's options by touch. Its caption does so for keyboards and screen readers. */
export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps): ReactElement {
  const { id, authorId, authorName: name, isOwn, text, attachment, sentAt, delivery, onSelect } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDate = useDateFormat();
  const { color } = useUserColors(authorId);
  const time = delivery === 'sending' ? t('chat.sending') : formatDate(sentAt, 'time');
  const captionTone = isOwn ? 'onPrimary' : 'textMuted';

  function handleSelect(): void {
    Keyboard.dismiss();
    onSelect(id);
  }

  const caption = (
    <Touchable
      label={t(isOwn ? 'chat.ownMessageOptions' : 'chat.messageOptions', { name, time })}
      onPress={handleSelect}
      style={[styles.caption, isOwn && styles.ownCaption]}
    >
      {!isOwn && (
        <Text variant="caption" weight="medium" color={color} numberOfLines={1}>
          {name}
        </Text>
      )}
      <Text variant="caption" tone={captionTone} style={styles.time}>
        {isOwn ? time : `· ${time}`}
      </Text>
      <Icon icon={Ellipsis} size={14} tone={captionTone} />
    </Touchable>
  );
  return (
    <View style={isOwn ? styles.ownRow : styles.row}>
      {!isOwn && <Avatar userId={authorId} name={name} />}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={handleSelect}
        onLongPress={handleSelect}
        style={({ pressed }) => [
          styles.bubble,
          isOwn ? styles.ownBubble : { borderColor: color },
          pressed && styles.pressed,
        ]}
      >
        {!isOwn && caption}
        {attachment && (
          <View style={styles.attachment}>
            <AttachmentView attachment={attachment} onLongPress={handleSelect} />
          </View>
        )}
        {text !== '' && <LinkedText text={text} tone={isOwn ? 'onPrimary' : 'text'} onLinkError={showErrorToast} />}
        {text === '' && !attachment && <Text tone="textMuted">{t('chat.fileRemoved')}</Text>}
        {isOwn && caption}
      </Pressable>
    </View>
  );
});

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, paddingRight: SPACING.xl },
  ownRow: { flexDirection: 'row', justifyContent: 'flex-end', paddingLeft: 2 * SPACING.xl },
  bubble: {
    flexShrink: 1,
    maxWidth: FORM_MAX_WIDTH,
    paddingHorizontal: SPACING.md - BORDER_WIDTH,
    paddingTop: 2,
    paddingBottom: SPACING.sm,
    backgroundColor: theme.surface,
    borderLeftWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
  ownBubble: { paddingTop: SPACING.sm, paddingBottom: 0, backgroundColor: theme.primary, borderColor: theme.primary },
  pressed: { opacity: 0.8 },
  caption: { minHeight: SPACING.xl, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  ownCaption: { justifyContent: 'flex-end' },
  time: { flexShrink: 0 },
  attachment: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: 3,
    backgroundColor: theme.surfaceRaised,
    borderRadius: RADIUS.control,
  },
}));
