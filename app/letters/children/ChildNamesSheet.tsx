import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { MAX_CHILD_COUNT, MAX_CHILD_NAME_LENGTH } from '@/constants/limits';
import { unwrapData } from '@/services/api/apiClient';
import { useUserClass } from '@/stores/classes';
import { useRecord } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useFormSubmission } from '../../shell/useFormSubmission';

export function ChildNamesSheet({ classId, onClose }: { classId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api, sync, userId } = useSession();
  const className = useUserClass(classId)?.schoolClass.name;
  const [firstName = '', ...otherNames] = useRecord('parentProfiles', classId, userId)?.childNames ?? [];
  const form = useForm({ defaultValues: { children: [firstName, ...otherNames].map((name) => ({ name })) } });
  const { fields, append } = useFieldArray({ control: form.control, name: 'children' });
  const { onSubmit, isSubmitting, errorMessage } = useFormSubmission(form, async ({ children }) => {
    const childNames = children.map(({ name }) => name.trim()).filter((name) => name !== '');
    const options = { params: { path: { classId } }, body: { childNames } };
    await sync.cacheResponse('parentProfiles', unwrapData(api.PUT('/classes/{classId}/parent-profile', options)));
    onClose();
  });
  return (
    <Sheet
      title={t('letters.childQuestion')}
      description={t('letters.childNamesHint', { className })}
      onClose={onClose}
      actions={<Button label={t('common.save')} onPress={onSubmit} isLoading={isSubmitting} />}
    >
      {fields.map(({ id }, index) => (
        <TextField
          key={id}
          control={form.control}
          name={`children.${index}.name`}
          label={index === 0 ? t('letters.childName') : t('letters.otherChildName', { number: index + 1 })}
          placeholder={t(index === 0 ? 'letters.childNamePlaceholder' : 'common.optional')}
          requiredMessage={index === 0 ? t('letters.childNameRequired') : undefined}
          maxLength={MAX_CHILD_NAME_LENGTH}
          autoFocus={index === 0}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
      ))}
      {fields.length < MAX_CHILD_COUNT && (
        <Button
          variant="plain"
          icon={Plus}
          label={t('letters.addChild')}
          onPress={() => append({ name: '' })}
          isCompact
        />
      )}
      <ErrorText message={errorMessage} />
    </Sheet>
  );
}
