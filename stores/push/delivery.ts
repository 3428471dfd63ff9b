import { formatPlainDate } from '@/domain/plainDate';
import type { Schemas } from '@/services/api/types';
import type { Services } from '@/services/services';
import { evictOldRecords } from '../cacheEviction';
import { restoreSession, useSessionStore, type Session } from '../session';
import { selectReminders } from '../reminders';
import { selectRecords } from '../sync/selectors';
import { loadDeliveryLog, runPushOperation, saveDeliveryLog } from './deliveryLog';
import { updateLocalSchedule } from './localSchedule';
import { refreshPermission } from './permission';
import { selectNotificationSettings } from './settings';

type Notification = Schemas['Notification'];

const QUIET_HOURS = { startHour: 21, endHour: 6 };

/** Shows a notification inside the app when the system cannot. Absent while the app is in the background. */
export type InAppPresenter = (notification: Notification) => void;

function isQuietHour(now: Date): boolean {
  return now.getHours() >= QUIET_HOURS.startHour || now.getHours() < QUIET_HOURS.endHour;
}

async function deliverFromCache(
  { pushGateway, storage, clock }: Services,
  { sync, userId }: Session,
  showInApp: InAppPresenter | undefined,
): Promise<void> {
  const isGranted = (await refreshPermission(pushGateway)) === 'granted';
  const log = await loadDeliveryLog(storage, clock);
  const { scopes } = sync.store.getState();
  // An evicted cache says nothing about the reminders, so it must not empty the schedule.
  if (!scopes[userId]?.isComplete) {
    return;
  }
  const settings = selectNotificationSettings(scopes, userId);
  if (pushGateway.scheduler) {
    const reminders = isGranted && settings.reminder ? selectReminders(scopes, userId) : [];
    await updateLocalSchedule(
      pushGateway.scheduler,
      clock,
      log,
      reminders.filter(({ state }) => state === 'scheduled'),
    );
  }

  // The server sends nothing during quiet hours, but a background fetch can bring the evening's notifications then.
  const isQuiet = settings.quietHours && isQuietHour(clock.now());
  const canShowInBackground = ({ kind }: Notification): boolean =>
    isGranted && (!isQuiet || kind === 'reminder' || kind === 'test');
  const notifications = selectRecords(scopes, 'notifications', userId)
    .filter(({ deduplicationKey, expiresAt }) => !log.has(deduplicationKey) && expiresAt > clock.now().toISOString())
    .filter((notification) => showInApp !== undefined || canShowInBackground(notification))
    .sort((first, second) => first.revision - second.revision);

  notifications.forEach(({ deduplicationKey, sentAt }) => log.set(deduplicationKey, sentAt));
  await saveDeliveryLog(sync, log);
  for (const notification of notifications) {
    const isShown = isGranted && (await pushGateway.show(notification));
    if (!isShown) {
      showInApp?.(notification);
    }
  }
}

/** Updates the phone's schedule, and shows each cached notification that this device has not shown yet. */
export function deliverNotifications(services: Services, session: Session, showInApp?: InAppPresenter): Promise<void> {
  return runPushOperation(async () => {
    if (useSessionStore.getState().session === session) {
      await deliverFromCache(services, session, showInApp);
    }
  });
}

/** The background task. It syncs like the open app, so the item is cached by the time its notification is tapped. */
export async function fetchNotifications(services: Services): Promise<void> {
  await restoreSession(services);
  const { session } = useSessionStore.getState();
  if (session) {
    await session.sync.synchronizeScopes();
    evictOldRecords(session.sync, formatPlainDate(services.clock.now()));
    await deliverNotifications(services, session);
  }
}
