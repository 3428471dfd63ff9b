import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { buildDefaultPeriodInput } from '@/domain/eventPeriodInput';
import { isPlainDate } from '@/domain/plainDate';
import { useActiveClass } from '@/stores/classes';
import { useEventWrites } from '@/stores/eventWrites';
import { useServices } from '@/stores/services';
import { useToday } from '@/stores/time';
import { EventForm, type CloseEditor } from './EventForm';
import { buildEventContent, type EventFormValues } from './eventFormValues';

export function NewEventScreen({ route }: StaticScreenProps<{ date?: string } | undefined>): ReactElement {
  const { classId } = useActiveClass();
  const { createEvent } = useEventWrites();
  const today = useToday();
  const { createId } = useServices();
  // A retry reuses its id. One id per visibility keeps a private retry from updating a shared first attempt.
  const [idsByVisibility] = useState(() => ({ class: createId(), school: createId(), private: createId() }));
  const date = route.params?.date;

  const defaultValues: EventFormValues = {
    title: '',
    location: '',
    description: '',
    visibility: 'class',
    period: buildDefaultPeriodInput(isPlainDate(date) ? date : today),
  };

  async function handleSave(values: EventFormValues, closeEditor: CloseEditor): Promise<void> {
    const { visibility } = values;
    await createEvent({ ...buildEventContent(values), id: idsByVisibility[visibility], classId, visibility });
    closeEditor(values.period.startDate);
  }

  return <EventForm isNew defaultValues={defaultValues} onSave={handleSave} />;
}
