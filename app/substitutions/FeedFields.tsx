import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common/TextField';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { MAX_FEED_LOGIN_LENGTH, MAX_FEED_URL_LENGTH, MAX_PLAN_CLASS_NAME_LENGTH } from '@/constants/substitutionLimits';
import type { Schemas } from '@/services/api/types';

// The school's login must not be filled in with, or saved as, the user's Ranzen account.
const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export interface FeedFormValues {
  url: string;
  className: string;
  username: string;
  password: string;
}

/** The stored password never reaches the app, so an unchanged user name with an empty password keeps it. */
export function buildFeedInput(values: FeedFormValues, storedUsername: string): Schemas['SubstitutionFeedInput'] {
  const { url, className, password } = values;
  const username = values.username.trim();
  if (username === '') {
    return { url, className, login: null };
  }
  const keepsLogin = username === storedUsername && password === '';
  return { url, className, login: keepsLogin ? undefined : { username, password } };
}

interface FeedFieldsProps {
  form: UseFormReturn<FeedFormValues>;
  storedUsername: string;
  onSubmit: () => void;
}

export function FeedFields({ form: { control, setFocus }, storedUsername, onSubmit }: FeedFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [username, password] = useWatch({ control, name: ['username', 'password'] });
  const hasStoredPassword = storedUsername !== '' && username === storedUsername;
  return (
    <>
      <TextField
        {...VERBATIM_INPUT}
        control={control}
        name="url"
        label={t('substitutions.url')}
        placeholder="https://"
        requiredMessage={t('substitutions.urlRequired')}
        maxLength={MAX_FEED_URL_LENGTH}
        inputMode="url"
        onNext={() => setFocus('className')}
      />
      <TextField
        {...VERBATIM_INPUT}
        control={control}
        name="className"
        label={t('substitutions.className')}
        requiredMessage={t('substitutions.classNameRequired')}
        maxLength={MAX_PLAN_CLASS_NAME_LENGTH}
        onNext={() => setFocus('username')}
      />
      <Hint text={t('substitutions.urlHint')} />
      <Section title={t('substitutions.login')} note={t('common.optional')}>
        <TextField
          {...VERBATIM_INPUT}
          control={control}
          name="username"
          label={t('substitutions.username')}
          requiredMessage={password === '' ? undefined : t('substitutions.usernameRequired')}
          maxLength={MAX_FEED_LOGIN_LENGTH}
          onNext={() => setFocus('password')}
        />
        <TextField
          {...VERBATIM_INPUT}
          control={control}
          name="password"
          label={t('substitutions.password')}
          placeholder={hasStoredPassword ? t('substitutions.passwordStored') : undefined}
          maxLength={MAX_FEED_LOGIN_LENGTH}
          // Browsers ignore `off` on a password field.
          autoComplete="one-time-code"
          secureTextEntry
          returnKeyType="go"
          onSubmitEditing={onSubmit}
        />
        <Hint text={t('substitutions.loginHint')} />
      </Section>
    </>
  );
}
