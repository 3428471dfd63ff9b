import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import licenses from '@/assets/licenses.generated.json';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { DeferredRows } from '@/components/ui/DeferredContent';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Section } from '@/components/ui/Section';
import { LegalParagraphs } from './LegalTextScreens';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openedLicense, setOpenedLicense] = useState<(typeof licenses)[number]>();
  return (
    <DetailScreen title={t('legal.links.Licenses')} caption={t('legal.captions.Licenses')}>
      <LegalParagraphs page="Licenses" />
      <Section title={t('legal.software')}>
        <DeferredRows>
          {licenses.map((entry) => (
            <Row
              key={entry.name}
              title={entry.name}
              subtitle={entry.license}
              onPress={entry.text === '' ? undefined : () => setOpenedLicense(entry)}
            />
          ))}
        </DeferredRows>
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
