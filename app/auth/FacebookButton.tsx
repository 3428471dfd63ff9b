import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ErrorText } from '@/components/common/ErrorText';
import { Text } from '@/components/common/Text';
import { useLocale } from '@/locales/useLocale';
import { hasErrorCode } from '@/services/api/errors';
import { getDeviceName } from '@/services/deviceName';
import type { FacebookLogin } from '@/services/facebookLogin';
import { usePublicApi } from '@/stores/services';
import { useFormSubmission } from '../shell/useFormSubmission';
import { TermsConsent } from './TermsConsent';
import { useStartSession } from './useStartSession';

/** Signs in with Facebook. For a Facebook user without an account it first asks for consent. */
export function FacebookButton({ facebookLogin }: { facebookLogin: FacebookLogin }): ReactElement {
  const { t } = useTranslation();
  const api = usePublicApi();
  const locale = useLocale();
  const startSession = useStartSession();
  const [tokenAwaitingConsent, setTokenAwaitingConsent] = useState<string>();
  const form = useForm({ defaultValues: { acceptedTerms: false } });

  const { onSubmit, isSubmitting, errorMessage } = useFormSubmission(form, async ({ acceptedTerms }) => {
    const accessToken = tokenAwaitingConsent ?? (await facebookLogin.requestAccessToken());
    if (accessToken === undefined) {
      return;
    }
    try {
      await startSession(
        api.POST('/auth/facebook', { body: { accessToken, acceptedTerms, locale, deviceName: getDeviceName() } }),
      );
    } catch (error) {
      if (!hasErrorCode(error, 'terms_required')) {
        throw error;
      }
      setTokenAwaitingConsent(accessToken);
    }
  });

  return (
    <>
      {tokenAwaitingConsent !== undefined && (
        <Card>
          <Text weight="medium">{t('auth.facebookConsent')}</Text>
          <TermsConsent control={form.control} name="acceptedTerms" />
        </Card>
      )}
      <Button
        variant="outline"
        label={t(tokenAwaitingConsent === undefined ? 'auth.continueWithFacebook' : 'auth.signUpWithFacebook')}
        onPress={onSubmit}
        isLoading={isSubmitting}
      />
      <ErrorText message={errorMessage} />
    </>
  );
}
