import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { BackBar } from '@/components/ui/ActionBar';
import { LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { isPlainDate } from '@/domain/plainDate';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { useSubjectsById } from '@/stores/subjects';
import { useTaskWrites } from '@/stores/tasks';
import { useCurrentOrLastLesson } from '@/stores/timetable';
import { useLatch } from '../../shell/useLatch';
import { TaskForm } from './TaskForm';
import type { TaskContent, TaskFormValues } from './taskFormValues';

type NewTaskParams = Partial<Pick<Schemas['Task'], 'type' | 'subjectId' | 'dueDate'>>;

export function NewTaskScreen({ route: { params = {} } }: StaticScreenProps<NewTaskParams | undefined>): ReactElement {
  const { userId } = useSession();
  const { classId } = useActiveClass();
  const { createRecord } = useTaskWrites();
  const subjectsById = useSubjectsById();
  const recentLesson = useCurrentOrLastLesson();
  const [id] = useState(useServices().createId);
  const calendar = useSchoolCalendar();
  const hasCalendarSettled = useLatch(calendar.data !== undefined || calendar.error !== undefined);

  // The default subject and due date need the school calendar.
  if (!hasCalendarSettled) {
    return (
      <Screen footer={<BackBar />} isNarrow>
        <LoadingState />
      </Screen>
    );
  }

  // The parameters can come from a URL, so unknown values fall back to the defaults.
  const type = params.type === 'exam' ? 'exam' : 'homework';
  const defaultValues: TaskFormValues = {
    title: '',
    details: '',
    subjectId: subjectsById[params.subjectId ?? '']?.id ?? recentLesson?.subjectId ?? '',
    dueDate: isPlainDate(params.dueDate) ? params.dueDate : null,
    visibility: 'class',
  };

  function handleSave(content: TaskContent): Promise<void> {
    return createRecord(content.visibility === 'private' ? userId : classId, { ...content, id, classId, type });
  }

  return <TaskForm taskId={id} type={type} isNew defaultValues={defaultValues} onSave={handleSave} />;
}
