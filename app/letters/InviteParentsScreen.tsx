import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { formatChildNames } from '@/domain/letters';
import { useActiveClass } from '@/stores/classes';
import { useParents } from '@/stores/letters';
import { InviteCard } from '../classes/InviteCard';

export function InviteParentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: classId, name, parentInviteCode } = useActiveClass().schoolClass;
  const parents = [...useParents(classId)].sort((first, second) => first.displayName.localeCompare(second.displayName));
  return (
    <DetailScreen title={t('letters.inviteParents')} caption={t('classes.className', { name })}>
      {parentInviteCode !== null && <InviteCard headline={t('letters.parentCode')} code={parentInviteCode} />}
      <Hint text={t('letters.inviteHint')} />
      {parents.length > 0 && (
        <Section title={t('letters.parentCount', { count: parents.length })}>
          {parents.map(({ id, displayName, childNames }) => (
            <Row key={id} title={displayName} subtitle={formatChildNames(childNames) || t('letters.noChildName')} />
          ))}
        </Section>
      )}
    </DetailScreen>
  );
}
