import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { Divider } from '@/components/common/Divider';
import { HStack, VStack } from '@/components/common/Stack';
import { TextInput } from '@/components/common/TextInput';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { ROW_HEIGHT, SPACING } from '@/constants/layout';
import { FONT_FAMILY, TEXT_VARIANTS } from '@/constants/typography';
import type { NoteText } from '@/domain/notes';

interface NoteFieldsProps {
  text: NoteText;
  autoFocus: boolean;
  onChange: (field: keyof NoteText, text: string) => void;
}

/** Fills the room above the keyboard. The body scrolls inside its input, which keeps the caret in view. */
export function NoteFields({ text, autoFocus, onChange }: NoteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { surface } = useSurfaceStyles();
  const bodyRef = useRef<ComponentRef<typeof NativeTextInput>>(null);
  return (
    <VStack gap="none" fills style={[surface, styles.frame]}>
      <HStack>
        <TextInput
          label={t('notes.fields.title')}
          placeholder={t('notes.fields.title')}
          value={text.title}
          onChangeText={(title) => onChange('title', title)}
          autoFocus={autoFocus}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => bodyRef.current?.focus()}
          style={styles.title}
        />
      </HStack>
      <Divider />
      <TextInput
        ref={bodyRef}
        label={t('notes.fields.body')}
        placeholder={t('notes.bodyPlaceholder')}
        value={text.body}
        onChangeText={(body) => onChange('body', body)}
        multiline
        style={styles.body}
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: SPACING.sm },
  title: { minHeight: ROW_HEIGHT, fontSize: TEXT_VARIANTS.title.fontSize, fontFamily: FONT_FAMILY.medium },
  body: { minHeight: 0, lineHeight: 24 },
});
