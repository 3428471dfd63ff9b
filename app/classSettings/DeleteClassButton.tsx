import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { useActiveClass } from '@/stores/classes';
import { useClassRequests } from '@/stores/classRequests';
import { showToast } from '@/stores/toast';
import { useFormSubmission } from '../shell/useFormSubmission';

/** Deletion cannot be undone, so the admin types the class's name to confirm it. */
function DeleteClassSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name } = useActiveClass().schoolClass;
  const { deleteClass } = useClassRequests();
  const form = useForm({ defaultValues: { typedName: '' } });
  const { onSubmit, isSubmitting, errorMessage } = useFormSubmission(form, async () => {
    await deleteClass();
    showToast({ message: t('classSettings.deletion.done', { name }) });
  });

  function validateName(typedName: string): string | undefined {
    const isMatch = typedName.trim().toLowerCase() === name.toLowerCase();
    return isMatch ? undefined : t('classSettings.deletion.nameMismatch', { name });
  }

  // The field is outside the scrolling text, so that it stays above the keyboard on a small phone.
  const actions = (
    <>
      <TextField
        control={form.control}
        name="typedName"
        label={t('classes.name')}
        placeholder={t('classSettings.deletion.placeholder', { name })}
        validate={validateName}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ErrorText message={errorMessage} />
      <Button
        variant="danger"
        label={t('classSettings.deletion.confirm')}
        onPress={onSubmit}
        isLoading={isSubmitting}
      />
    </>
  );
  return (
    <Sheet
      title={t('classSettings.deletion.title', { name })}
      description={t('classSettings.deletion.message')}
      onClose={onClose}
      actions={actions}
    />
  );
}

export function DeleteClassButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon={Trash2}
        label={t('classSettings.deletion.label')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteClassSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
