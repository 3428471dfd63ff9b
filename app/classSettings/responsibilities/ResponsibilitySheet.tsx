import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Checkbox } from '@/components/common/Checkbox';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { Spinner } from '@/components/common/Spinner';
import { HStack, VStack } from '@/components/common/Stack';
import type { Schemas } from '@/services/api/types';
import { useClassRequests } from '@/stores/classRequests';
import { useActiveMembers } from '@/stores/members';
import { getErrorMessage } from '../../shell/errorMessages';
import { useAsyncAction } from '../../shell/useAsyncAction';

interface MemberCheckboxProps {
  member: Schemas['Member'];
  responsibility: Schemas['Responsibility'];
  onErrorChange: (message: string | undefined) => void;
}

function MemberCheckbox({ member, responsibility, onErrorChange }: MemberCheckboxProps): ReactElement {
  const { updateMember } = useClassRequests();

  function saveAssignment(isAssigned: boolean): Promise<void> {
    const others = member.responsibilities.filter((candidate) => candidate !== responsibility);
    onErrorChange(undefined);
    return updateMember(member.id, { responsibilities: isAssigned ? [...others, responsibility] : others });
  }

  const { run, isPending } = useAsyncAction(saveAssignment, (error) => onErrorChange(getErrorMessage(error)));
  return (
    <HStack>
      <VStack fills>
        <Checkbox
          label={member.displayName}
          showsLabel
          isChecked={member.responsibilities.includes(responsibility)}
          onChange={run}
        />
      </VStack>
      {isPending && <Spinner />}
    </HStack>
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
      <VStack gap="none">
        {students.map((member) => (
          <MemberCheckbox
            key={member.id}
            member={member}
            responsibility={responsibility}
            onErrorChange={setErrorMessage}
          />
        ))}
      </VStack>
    </Sheet>
  );
}
