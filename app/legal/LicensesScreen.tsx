import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import licenses from '@/assets/licenses.generated.json';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Section } from '@/components/ui/Section';
import { LegalParagraphs } from './LegalTextScreens';

const FIRST_FRAME_ROW_COUNT = 6;

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openedLicense, setOpenedLicense] = useState<(typeof licenses)[number]>();
  const rows = licenses.map((entry) => (
    <Row
      key={entry.name}
      title={entry.name}
      subtitle={entry.license}
      onPress={entry.text === '' ? undefined : () => setOpenedLicense(entry)}
    />
  ));
  return (
    <DetailScreen title={t('legal.links.Licenses')} caption={t('legal.captions.Licenses')}>
      <LegalParagraphs page="Licenses" />
      <Section title={t('legal.software')}>
        {rows.slice(0, FIRST_FRAME_ROW_COUNT)}
        <DeferredContent>{rows.slice(FIRST_FRAME_ROW_COUNT)}</DeferredContent>
      </Section>
      {openedLicense && (
        <Sheet
          title={openedLicense.name}
          description={openedLicense.text}
          onClose={() => setOpenedLicense(undefined)}
        />
      )}
    </DetailScreen>
  );
}
