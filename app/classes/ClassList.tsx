import Check from 'lucide-react-native/icons/check';
import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Spinner } from '@/components/common/Spinner';
import { VStack } from '@/components/common/Stack';
import { joinPhrases } from '@/locales/joinPhrases';
import { useMemberships, useSchool, useUserClass } from '@/stores/classes';

interface ClassListProps {
  selectedClassId?: string;
  onSelect: (classId: string) => void;
}

function ClassRow({ classId, selectedClassId, onSelect }: ClassListProps & { classId: string }): ReactElement {
  const { t } = useTranslation();
  const userClass = useUserClass(classId);
  const school = useSchool(userClass?.schoolClass.schoolId ?? '');
  if (!userClass) {
    return <Row icon={School} title={t('common.loading')} trailing={<Spinner />} />;
  }
  const { schoolClass, role } = userClass;
  return (
    <Row
      icon={School}
      title={schoolClass.name}
      subtitle={joinPhrases(school?.name, schoolClass.schoolYear, t(`classes.roles.${role}`))}
      trailing={classId === selectedClassId ? <Icon icon={Check} /> : undefined}
      onPress={() => onSelect(classId)}
    />
  );
}

export function ClassList(props: ClassListProps): ReactElement {
  return (
    <VStack>
      {useMemberships().map(({ classId }) => (
        <ClassRow key={classId} classId={classId} {...props} />
      ))}
    </VStack>
  );
}
