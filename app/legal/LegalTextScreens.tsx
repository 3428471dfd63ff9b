import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { LinkedText } from '@/components/ui/linkedText/LinkedText';
import { showErrorToast } from '../shell/errorMessages';
import type { LegalPage } from './LegalLinks';
import { OperatorSection } from './OperatorSection';

export function LegalParagraphs({ page }: { page: LegalPage }): ReactElement[] {
  const { t } = useTranslation();
  return t(`legal.paragraphs.${page}`, { returnObjects: true }).map(({ heading, text }) => (
    <Card key={heading}>
      <Text role="heading" aria-level={2} weight="semibold">
        {heading}
      </Text>
      <LinkedText text={text} onLinkError={showErrorToast} selectable />
    </Card>
  ));
}

function LegalTextScreen({ page }: { page: LegalPage }): ReactElement {
  const { t } = useTranslation();
  const startsWithOperator = page === 'LegalNotice';
  return (
    <DetailScreen title={t(`legal.links.${page}`)} caption={t(`legal.captions.${page}`)}>
      {startsWithOperator && <OperatorSection />}
      <LegalParagraphs page={page} />
      {!startsWithOperator && <OperatorSection />}
    </DetailScreen>
  );
}

export function PrivacyScreen(): ReactElement {
  return <LegalTextScreen page="Privacy" />;
}

export function TermsScreen(): ReactElement {
  return <LegalTextScreen page="Terms" />;
}

export function LegalNoticeScreen(): ReactElement {
  return <LegalTextScreen page="LegalNotice" />;
}
