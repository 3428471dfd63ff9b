import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { useClassRequests } from '@/stores/classRequests';
import { requestConfirmation } from '@/stores/dialog';
import { showToast } from '@/stores/toast';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { LinkedClassRow } from './LinkedClassRow';
import { useOtherLinkedClasses } from './useOtherLinkedClasses';

export function LinkedClassesSection(): ReactElement {
  const { t } = useTranslation();
  const { unlinkSchool } = useClassRequests();
  const linkedClasses = useOtherLinkedClasses();
  const isLinked = linkedClasses.length > 0;

  const unlinkAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('classSettings.school.unlinkTitle'),
      message: t('classSettings.school.unlinkMessage'),
      confirmLabel: t('classSettings.school.unlinkConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await unlinkSchool();
      showToast({ message: t('classSettings.school.unlinked') });
    }
  });

  return (
    <Section title={t('classSettings.school.otherClasses')}>
      {!isLinked && <EmptyRow icon={Link} message={t('classSettings.school.noOtherClasses')} />}
      {linkedClasses.map((linkedClass) => (
        <LinkedClassRow key={linkedClass.id} linkedClass={linkedClass} />
      ))}
      <Hint text={t('classSettings.school.hint')} />
      {isLinked && <Hint text={t('classSettings.school.removalHint')} />}
      {isLinked && (
        <Button
          variant="outline"
          icon={Unlink}
          label={t('classSettings.school.unlink')}
          onPress={unlinkAction.run}
          isLoading={unlinkAction.isPending}
        />
      )}
    </Section>
  );
}
