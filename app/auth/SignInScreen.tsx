import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ErrorText } from '@/components/common/ErrorText';
import { Logo } from '@/components/common/Logo';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { getDeviceName } from '@/services/deviceName';
import { usePublicApi, useServices } from '@/stores/services';
import { useSessionStore } from '@/stores/session';
import { LegalLinks } from '../legal/LegalLinks';
import { useFormSubmission } from '../shell/useFormSubmission';
import { EmailField, PasswordField } from './CredentialFields';
import { FacebookButton } from './FacebookButton';
import { LanguageSwitch } from './LanguageSwitch';
import { useStartSession } from './useStartSession';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { facebookLogin, signInShortcuts } = useServices();
  const startSession = useStartSession();
  const api = usePublicApi();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { onSubmit, isSubmitting, errorMessage } = useFormSubmission(form, (values) =>
    startSession(api.POST('/auth/sign-in', { body: { ...values, deviceName: getDeviceName() } })),
  );

  function handleShortcutPress(email: string, password: string): void {
    form.setValue('email', email);
    form.setValue('password', password);
    onSubmit();
  }

  return (
    <Screen isNarrow isForm>
      <LanguageSwitch />
      <VStack gap="sm" isCentered style={styles.brand}>
        <Logo size={112} />
        <Text role="heading" variant="hero" style={styles.appName}>
          {t('common.appName')}
        </Text>
        <Text tone="textMuted" align="center">
          {t('auth.tagline')}
        </Text>
        <Text variant="caption" tone="textMuted" align="center">
          {t('auth.promise')}
        </Text>
      </VStack>
      <VStack gap="sm" style={styles.form}>
        {hasExpired && <Banner icon={LockKeyhole} message={t('auth.sessionExpired')} />}
        <EmailField control={form.control} name="email" onNext={() => form.setFocus('password')} />
        <PasswordField control={form.control} name="password" returnKeyType="go" onSubmitEditing={onSubmit} />
        <ErrorText message={errorMessage} />
        <Button label={t('auth.signIn')} onPress={onSubmit} isLoading={isSubmitting} />
        {facebookLogin && <FacebookButton facebookLogin={facebookLogin} />}
        <HStack wraps style={styles.links}>
          <Button variant="plain" label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} isCompact />
          <Button
            variant="plain"
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('PasswordReset')}
            isCompact
          />
        </HStack>
        <HStack gap="row" isCentered wraps>
          {signInShortcuts.map(({ label, email, password }) => (
            <Chip key={email} label={label} onPress={() => handleShortcutPress(email, password)} />
          ))}
        </HStack>
        <LegalLinks />
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, paddingBottom: SPACING.xl },
  appName: { letterSpacing: 2 },
  form: { paddingHorizontal: SPACING.sm },
  links: { justifyContent: 'space-between' },
});
