import { buildNotification } from '@/test/reminderBuilders';
import { createTestDevice } from '@/test/testDevice';
import { startSyncClient } from '@/test/testSyncClient';
import { buildSubstitution } from '@/test/timetableBuilders';
import { evictOldRecords } from './cacheEviction';

it.each([
  ['a notification', true, 'notifications', buildNotification()],
  ['a deleted notification', false, 'notifications', buildNotification({ deleted: true })],
  ['a past substitution', true, 'substitutions', buildSubstitution({ date: '2027-01-07' })],
  ["today's deleted substitution", true, 'substitutions', buildSubstitution({ date: '2027-01-08', deleted: true })],
  ['a past deleted substitution', false, 'substitutions', buildSubstitution({ date: '2027-01-07', deleted: true })],
])('keeps %s: %s', async (_description, expected, collection, record) => {
  const device = createTestDevice();
  device.server.putRecord(collection, record);
  const client = await startSyncClient(device);

  evictOldRecords(client, '2027-01-08');

  expect(record.id in client.store.getState().scopes[record.scopeId].collections[collection]).toBe(expected);
});
