import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '@/components/common/ErrorText';
import { Row } from '@/components/common/Row';
import { TextField } from '@/components/common/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { MAX_ICS_FILE_BYTES } from '@/constants/limits';
import type { ImportSource } from '@/stores/calendarImports';
import { useActiveClass } from '@/stores/classes';
import { useServices } from '@/stores/services';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useFormSubmission } from '../../shell/useFormSubmission';
import { RecentImports } from './RecentImports';

const URL_PATTERN = /^(https?|webcals?):\/\/\S+$/i;

interface SourceFormProps {
  form: UseFormReturn<{ url: string }>;
  onChoose: (source: ImportSource) => void;
}

export function SourceForm({ form, onChoose }: SourceFormProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { schoolClass } = useActiveClass();
  const [isFileTooLarge, setIsFileTooLarge] = useState(false);
  const submission = useFormSubmission(form, ({ url }) => Promise.resolve(onChoose({ url: url.trim() })));

  const pickAction = useAsyncAction(async () => {
    // No type filter: Android's file providers report ICS files under many different types.
    const [file] = await files.pickDocuments();
    const isTooLarge = file !== undefined && file.sizeBytes > MAX_ICS_FILE_BYTES;
    setIsFileTooLarge(isTooLarge);
    if (file && !isTooLarge) {
      onChoose({ file });
    }
  });

  return (
    <FormScreen
      title={t('calendarExchange.import.title')}
      caption={t('classes.className', { name: schoolClass.name })}
      submitLabel={t('calendarExchange.import.showPreview')}
      {...submission}
    >
      <Section title={t('calendarExchange.import.fromFile')}>
        <Row
          icon={FileUp}
          title={t('calendarExchange.import.chooseFile')}
          subtitle={t('calendarExchange.import.fileHint')}
          onPress={pickAction.run}
        />
        <ErrorText message={isFileTooLarge ? t('calendarExchange.errors.ics_too_large') : undefined} />
      </Section>
      <Section title={t('calendarExchange.import.fromUrl')}>
        <TextField
          control={form.control}
          name="url"
          label={t('calendarExchange.import.url')}
          placeholder={t('calendarExchange.import.urlPlaceholder')}
          requiredMessage={t('calendarExchange.import.urlRequired')}
          validate={(url) => (URL_PATTERN.test(url.trim()) ? undefined : t('calendarExchange.errors.ics_url_invalid'))}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submission.onSubmit()}
        />
        <Hint text={t('calendarExchange.import.urlHint')} />
      </Section>
      <RecentImports />
    </FormScreen>
  );
}
