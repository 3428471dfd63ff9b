import { StackActions, useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import { useGoBack } from '@/components/ui/BackButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { MAX_LETTER_BODY_LENGTH, MAX_LETTER_TITLE_LENGTH } from '@/constants/limits';
import { useActiveClass } from '@/stores/classes';
import { requestConfirmation } from '@/stores/dialog';
import { useServices } from '@/stores/services';
import { AttachmentField } from '../../attachments/AttachmentField';
import { useAttachmentDraft } from '../../attachments/useAttachmentDraft';
import { useDeferredSubmission } from '../../attachments/useDeferredSubmission';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { EMPTY_LETTER_DRAFT, isLetterEmpty, type LetterDraft } from './letterDraft';
import { ReviewSheet } from './ReviewSheet';

interface LetterFormProps {
  initialDraft: LetterDraft;
  onDraftChange: (draft: LetterDraft) => void;
}

export function LetterForm({ initialDraft, onDraftChange }: LetterFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { createId } = useServices();
  const { schoolClass } = useActiveClass();
  const [id, setId] = useState(() => initialDraft.id ?? createId());
  const [step, setStep] = useState<'editing' | 'reviewing' | 'alreadySent'>('editing');
  const form = useForm({ defaultValues: initialDraft });
  const { control } = form;
  const [title, body, needsConfirm] = useWatch({ control, name: ['title', 'body', 'needsConfirm'] });
  const attachmentDraft = useAttachmentDraft({
    maxCount: 1,
    initialAttachments: initialDraft.attachment ? [initialDraft.attachment] : [],
  });
  const [attachment = null] = attachmentDraft.attachments;

  useEffect(
    () => onDraftChange({ id, title, body, needsConfirm, attachment }),
    [onDraftChange, id, title, body, needsConfirm, attachment],
  );

  const submission = useDeferredSubmission(attachmentDraft, {
    onSubmit: () => void form.handleSubmit(startReview)(),
    isSubmitting: false,
    errorMessage: step === 'alreadySent' ? t('letters.alreadySent') : undefined,
  });

  function startReview(): void {
    Keyboard.dismiss();
    setStep('reviewing');
  }

  function handleSent(): void {
    setStep('editing');
    onDraftChange(EMPTY_LETTER_DRAFT);
    navigation.dispatch(StackActions.replace('LetterDetail', { letterId: id }));
  }

  function handleAlreadySent(): void {
    setId(createId());
    setStep('alreadySent');
  }

  const discardAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('letters.discardDraftTitle'),
      message: t('letters.discardDraftMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDraftChange(EMPTY_LETTER_DRAFT);
      goBack();
    }
  });

  const hasContent = !isLetterEmpty({ title, body, needsConfirm, attachment });
  return (
    <FormScreen
      title={t('letters.newTitle')}
      caption={t('classes.className', { name: schoolClass.name })}
      submitLabel={t('letters.review')}
      {...submission}
      secondaryAction={
        hasContent && <IconButton icon={Trash2} label={t('letters.discardDraft')} onPress={discardAction.run} />
      }
    >
      <TextField
        control={control}
        name="title"
        variant="headline"
        label={t('letters.letterTitle')}
        placeholder={t('letters.titlePlaceholder')}
        requiredMessage={t('letters.titleRequired')}
        maxLength={MAX_LETTER_TITLE_LENGTH}
        autoFocus={!hasContent}
        onNext={() => form.setFocus('body')}
      />
      <TextField
        control={control}
        name="body"
        variant="body"
        label={t('letters.body')}
        placeholder={t('letters.bodyPlaceholder')}
        requiredMessage={t('letters.bodyRequired')}
        maxLength={MAX_LETTER_BODY_LENGTH}
        multiline
      />
      <AttachmentField draft={attachmentDraft} />
      <SwitchRow
        label={t('letters.needsConfirm')}
        description={t('letters.needsConfirmHint')}
        isOn={needsConfirm}
        onChange={(isOn) => form.setValue('needsConfirm', isOn)}
      />
      <Hint text={t('letters.draftHint')} />
      {step === 'reviewing' && (
        <ReviewSheet
          letterId={id}
          content={{ title: title.trim(), body: body.trim(), needsConfirm, attachment }}
          onSent={handleSent}
          onAlreadySent={handleAlreadySent}
          onClose={() => setStep('editing')}
        />
      )}
    </FormScreen>
  );
}
