import { useHasActiveClass, useIsStudent } from '../navigation/conditions';
import { EventDetailScreen } from './detail/EventDetailScreen';
import { EditEventScreen } from './editor/EditEventScreen';
import { NewEventScreen } from './editor/NewEventScreen';

export const calendarScreens = {
  NewEvent: { screen: NewEventScreen, if: useIsStudent, linking: 'events/new' },
  EventDetail: { screen: EventDetailScreen, if: useHasActiveClass, linking: 'events/:eventId' },
  EditEvent: { screen: EditEventScreen, if: useIsStudent, linking: 'events/:eventId/edit' },
};
