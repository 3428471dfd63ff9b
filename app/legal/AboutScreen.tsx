import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Building2 from 'lucide-react-native/icons/building-2';
import Handshake from 'lucide-react-native/icons/handshake';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { LEGAL_PAGES } from './LegalLinks';

const PAGE_ICONS = { Privacy: ShieldCheck, Terms: Handshake, LegalNotice: Building2, Licenses: ScrollText };

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DetailScreen title={t('legal.about')} caption={t('legal.version', { version: Constants.expoConfig?.version })}>
      <EmptyState title={t('auth.promise')} message={t('auth.tagline')} />
      {LEGAL_PAGES.map((page) => (
        <Row
          key={page}
          icon={PAGE_ICONS[page]}
          title={t(`legal.links.${page}`)}
          subtitle={t(`legal.captions.${page}`)}
          onPress={() => navigation.navigate(page)}
        />
      ))}
    </DetailScreen>
  );
}
