import Cloud from 'lucide-react-native/icons/cloud';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { ErrorText } from '@/components/common/ErrorText';
import { Icon } from '@/components/common/Icon';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useFileTransfers } from '@/stores/files';
import { useSession } from '@/stores/session';
import { useFormSubmission } from '../shell/useFormSubmission';
import { LoginFlowSheet } from './LoginFlowSheet';
import { UnlinkButton } from './UnlinkButton';

const LINK_METHODS = ['browser', 'password'] as const;

const FIELDS_BY_ERROR_CODE = {
  nextcloud_invalid_url: 'serverUrl',
  nextcloud_invalid_response: 'serverUrl',
  nextcloud_unavailable: 'serverUrl',
  nextcloud_wrong_password: 'appPassword',
} as const;

export function LinkForm({ revokedLink }: { revokedLink: Schemas['NextcloudLink'] | undefined }): ReactElement {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const { slowRequestOptions } = useFileTransfers();
  const [method, setMethod] = useState<(typeof LINK_METHODS)[number]>('browser');
  const [loginUrl, setLoginUrl] = useState<string>();
  const form = useForm({
    defaultValues: { serverUrl: revokedLink?.serverUrl ?? '', username: revokedLink?.username ?? '', appPassword: '' },
  });

  async function submitValues(values: Schemas['NextcloudCredentials']): Promise<void> {
    if (method === 'password') {
      const response = unwrapData(api.PUT('/nextcloud/link', { body: values, ...slowRequestOptions }));
      await sync.cacheResponse('nextcloudLinks', response);
      return;
    }
    const body = { serverUrl: values.serverUrl };
    const flow = await unwrapData(api.POST('/nextcloud/login-flow', { body, ...slowRequestOptions }));
    setLoginUrl(flow.loginUrl);
  }

  const submission = useFormSubmission(form, submitValues, FIELDS_BY_ERROR_CODE);
  const fieldProps = {
    control: form.control,
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'off',
    returnKeyType: 'go',
    onSubmitEditing: submission.onSubmit,
  } as const;

  return (
    <FormScreen
      title={t('nextcloud.title')}
      caption={t('nextcloud.caption')}
      submitLabel={t('nextcloud.connect')}
      {...submission}
    >
      <Card>
        {revokedLink ? (
          <ErrorText message={t('nextcloud.errors.nextcloud_relink_required')} />
        ) : (
          <HStack gap="md">
            <Icon icon={Cloud} size={40} />
            <Text variant="secondary">{t('nextcloud.intro')}</Text>
          </HStack>
        )}
      </Card>
      <TextField
        {...fieldProps}
        name="serverUrl"
        label={t('nextcloud.serverUrl')}
        placeholder={t('nextcloud.serverUrlPlaceholder')}
        requiredMessage={t('nextcloud.serverUrlRequired')}
        inputMode="url"
        onNext={method === 'password' ? () => form.setFocus('username') : undefined}
      />
      <Section title={t('nextcloud.method')}>
        <SegmentedControl
          label={t('nextcloud.method')}
          options={LINK_METHODS.map((value) => ({ value, label: t(`nextcloud.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
        {method === 'password' && (
          <>
            <TextField
              {...fieldProps}
              name="username"
              label={t('nextcloud.username')}
              requiredMessage={t('nextcloud.usernameRequired')}
              onNext={() => form.setFocus('appPassword')}
            />
            <TextField
              {...fieldProps}
              name="appPassword"
              label={t('nextcloud.appPassword')}
              requiredMessage={t('nextcloud.appPasswordRequired')}
              // Keeps a password manager from filling in the Ranzen password, which would be sent to Nextcloud.
              autoComplete="one-time-code"
              secureTextEntry
            />
          </>
        )}
        <Hint text={t(`nextcloud.methodHints.${method}`)} />
      </Section>
      {revokedLink && <UnlinkButton />}
      {loginUrl !== undefined && <LoginFlowSheet loginUrl={loginUrl} onClose={() => setLoginUrl(undefined)} />}
    </FormScreen>
  );
}
