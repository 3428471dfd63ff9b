import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/ui/Section';
import { useResponsibleNames } from '@/stores/members';
import { useIsAdmin } from '../../navigation/conditions';
import { RESPONSIBILITY_OPTIONS, type ResponsibilityOption } from './responsibilityOptions';
import { ResponsibilitySheet } from './ResponsibilitySheet';

function ResponsibilityRow({ responsibility, icon }: ResponsibilityOption): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const names = useResponsibleNames(responsibility);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={t(`classSettings.responsibilities.names.${responsibility}`)}
        subtitle={names || t('classSettings.responsibilities.unassigned')}
        onPress={isAdmin ? () => setIsOpen(true) : undefined}
      />
      {isOpen && <ResponsibilitySheet responsibility={responsibility} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function ResponsibilitiesSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('classSettings.responsibilities.title')} note={t('classSettings.responsibilities.note')}>
      {RESPONSIBILITY_OPTIONS.map((option) => (
        <ResponsibilityRow key={option.responsibility} {...option} />
      ))}
    </Section>
  );
}
