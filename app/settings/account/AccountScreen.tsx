import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Hint } from '@/components/ui/Hint';
import { useCurrentUser } from '@/stores/records';
import { EmailVerificationRow } from '../../auth/EmailVerificationRow';
import { DevicesSection } from './DevicesSection';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <DetailScreen title={t('settings.account')} caption={t('settings.accountCaption')}>
      <Row
        icon={User}
        title={t('auth.name')}
        subtitle={user?.displayName}
        onPress={() => navigation.navigate('ChangeName')}
      />
      <Row
        icon={Mail}
        title={t('auth.email')}
        subtitle={user?.email ?? t('settings.noEmail')}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <EmailVerificationRow />
      {user?.authProvider === 'facebook' ? (
        <Hint text={t('settings.facebookAccount')} />
      ) : (
        <Row
          icon={KeyRound}
          title={t('settings.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <DevicesSection />
    </DetailScreen>
  );
}
