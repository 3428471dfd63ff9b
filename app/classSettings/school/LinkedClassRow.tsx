import School from 'lucide-react-native/icons/school';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { useClassRequests } from '@/stores/classRequests';
import { requestConfirmation } from '@/stores/dialog';
import { useRecord } from '@/stores/records';
import { showToast } from '@/stores/toast';
import { useAsyncAction } from '../../shell/useAsyncAction';

/** Another class of the school. It can be removed if it was linked after the active class. */
export function LinkedClassRow({ linkedClass }: { linkedClass: Schemas['LinkedClass'] }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { removeLinkedClass } = useClassRequests();
  const { id, scopeId, name, linkedAt } = linkedClass;
  const ownLink = useRecord('linkedClasses', scopeId, useActiveClass().classId);
  const isRemovable = ownLink !== undefined && ownLink.linkedAt < linkedAt;

  const removeAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('classSettings.school.removeTitle', { name }),
      message: t('classSettings.school.removeMessage'),
      confirmLabel: t('classSettings.school.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeLinkedClass(id);
      showToast({ message: t('classSettings.school.removed', { name }) });
    }
  });

  return (
    <Row
      icon={School}
      title={t('classes.className', { name })}
      subtitle={t('classSettings.school.linkedAt', { date: formatDate(linkedAt, 'shortDayWithYear') })}
      trailingControl={
        isRemovable && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('classSettings.school.remove', { name })}
            onPress={removeAction.run}
            isLoading={removeAction.isPending}
            isCompact
          />
        )
      }
    />
  );
}
