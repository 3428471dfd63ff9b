import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { HStack } from '@/components/common/Stack';
import { useUserColors } from '@/components/ui/Avatar';
import type { Schemas } from '@/services/api/types';
import { useClassRequests } from '@/stores/classRequests';
import { useActiveMembers } from '@/stores/members';
import { getErrorMessage } from '../../shell/errorMessages';
import { useAsyncAction } from '../../shell/useAsyncAction';

interface MemberChipProps {
  member: Schemas['Member'];
  responsibility: Schemas['Responsibility'];
  onErrorChange: (message: string | undefined) => void;
}

function MemberChip({ member, responsibility, onErrorChange }: MemberChipProps): ReactElement {
  const { updateMember } = useClassRequests();
  const colors = useUserColors(member.id);
  const isAssigned = member.responsibilities.includes(responsibility);

  function toggleAssignment(): Promise<void> {
    const others = member.responsibilities.filter((candidate) => candidate !== responsibility);
    onErrorChange(undefined);
    return updateMember(member.id, { responsibilities: isAssigned ? others : [...others, responsibility] });
  }

  const { run, isPending } = useAsyncAction(toggleAssignment, (error) => onErrorChange(getErrorMessage(error)));
  const idleIcon = isAssigned ? Check : Plus;
  return (
    <Chip
      {...colors}
      label={member.displayName}
      icon={isPending ? Ellipsis : idleIcon}
      selectionRole="checkbox"
      isSelected={isAssigned}
      onPress={run}
    />
  );
}

/** Each change is saved at once. */
export function ResponsibilitySheet({
  responsibility,
  onClose,
}: {
  responsibility: Schemas['Responsibility'];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const students = useActiveMembers().filter(({ role }) => role !== 'parent');
  const [errorMessage, setErrorMessage] = useState<string>();
  const actions = (
    <>
      <ErrorText message={errorMessage} />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title={t(`classSettings.responsibilities.questions.${responsibility}`)}
      description={t('classSettings.responsibilities.hint')}
      onClose={onClose}
      actions={actions}
    >
      <HStack wraps>
        {students.map((member) => (
          <MemberChip key={member.id} member={member} responsibility={responsibility} onErrorChange={setErrorMessage} />
        ))}
      </HStack>
    </Sheet>
  );
}
