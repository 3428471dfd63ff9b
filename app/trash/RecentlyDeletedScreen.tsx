import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { useMemberName } from '@/stores/classes';
import { useDeletedEvents } from '../calendar/useDeletedEvents';
import { useCanViewGrades } from '../grades/useCanViewGrades';
import { useDeletedGrades } from '../grades/useDeletedGrades';
import { useIsStudent } from '../navigation/conditions';
import { useDeletedNotes } from '../notes/useDeletedNotes';
import { useDeletedTasks } from '../tasks/useDeletedTasks';
import type { DeletedItem } from './deletedItem';
import { DeletedItemList } from './DeletedItemList';

/** A student can also restore the tasks and events of the active class. */
function StudentItemList({ personalItems }: { personalItems: DeletedItem[] }): ReactElement {
  const items = [...personalItems, ...useDeletedTasks(), ...useDeletedEvents()];
  const getMemberName = useMemberName();
  return <DeletedItemList items={items} getMemberName={getMemberName} />;
}

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const isStudent = useIsStudent();
  const notes = useDeletedNotes();
  const grades = useDeletedGrades();
  const personalItems = useCanViewGrades() ? [...notes, ...grades] : notes;
  return (
    <Screen title={t('sync.recentlyDeleted')} caption={t('sync.recentlyDeletedCaption')} footer={<BackBar />} isNarrow>
      {isStudent ? <StudentItemList personalItems={personalItems} /> : <DeletedItemList items={personalItems} />}
    </Screen>
  );
}
