import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ActionBar } from '@/components/ui/ActionBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { OpenInAppButton } from '../../shell/OpenInAppButton';

/** Sign-in opens above the letter's screen and closes on success, which reveals the letter. */
export function SignInPrompt({ letterId }: { letterId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ScrollContent>
        <EmptyState icon={Mail} title={t('letters.signInTitle')} message={t('letters.signInMessage')}>
          <OpenInAppButton path={`letters/${encodeURIComponent(letterId)}`} />
        </EmptyState>
      </ScrollContent>
      <ActionBar>
        <Button label={t('letters.signInToRead')} onPress={() => navigation.navigate('SignIn')} fills />
      </ActionBar>
    </>
  );
}
