import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { convertToPeriodInput } from '@/domain/eventPeriodInput';
import { canEditEvent, pickEventChanges } from '@/domain/events';
import { useActiveClass } from '@/stores/classes';
import { useEvent } from '@/stores/events';
import { useEventWrites } from '@/stores/eventWrites';
import { useOpenedRecord } from '../../sync/useOpenedRecord';
import { EventDetailScreen } from '../detail/EventDetailScreen';
import { useEventConflict } from '../useEventConflict';
import { EventForm, type CloseEditor } from './EventForm';
import { buildEventContent, type EventFormValues } from './eventFormValues';

export function EditEventScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
  const { eventId } = route.params;
  const activeClass = useActiveClass();
  const { updateEvent } = useEventWrites();
  const openedEvent = useOpenedRecord(useEvent(eventId));
  const { submitEdit, conflictSheet } = useEventConflict(eventId);

  if (!openedEvent || !canEditEvent(openedEvent, activeClass)) {
    return <EventDetailScreen route={route} />;
  }

  const { title, location, description, visibility } = openedEvent;
  const defaultValues = { title, location, description, visibility, period: convertToPeriodInput(openedEvent) };

  const handleSave = (values: EventFormValues, closeEditor: CloseEditor): Promise<void> => {
    // Compared with the form's own start values, which drop the seconds that an imported event can have.
    const changes = pickEventChanges(buildEventContent(defaultValues), buildEventContent(values));
    return submitEdit(openedEvent, {
      changes,
      apply: (base) => updateEvent(base, changes).then(() => closeEditor()),
      onDiscard: closeEditor,
    });
  };

  return (
    <>
      <EventForm isNew={false} defaultValues={defaultValues} onSave={handleSave} />
      {conflictSheet}
    </>
  );
}
