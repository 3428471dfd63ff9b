import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { useUserClass } from '@/stores/classes';
import { useChildLabel } from '@/stores/letters';
import { ChildNamesSheet } from './ChildNamesSheet';

/** Shows the parent's children in `classId`, or asks for them. */
export function ChildNamesRow({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const childLabel = useChildLabel(classId);
  const className = useUserClass(classId)?.schoolClass.name;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        icon={UserRound}
        title={childLabel || t('letters.childQuestion')}
        subtitle={childLabel ? t('letters.changeChildNames') : t('letters.childQuestionHint', { className })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ChildNamesSheet classId={classId} onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** Renders nothing unless the user is a parent in `classId` who has not named a child. */
export function ChildNamesPrompt({ classId }: { classId: string }): ReactElement | null {
  const isParent = useUserClass(classId)?.role === 'parent';
  const childLabel = useChildLabel(classId);
  return isParent && childLabel === '' ? <ChildNamesRow classId={classId} /> : null;
}
