import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';
import { startListener } from './listener.ts';

const LISTEN_STATEMENT = 'listen "test_channel"';

const { db, config, logger } = (await startTestServer()).dependencies;

/** Makes the next LISTEN fail, as it does on a standby. */
function rejectNextListen() {
  const { query } = pg.Client.prototype;
  const querySpy = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...args) {
    if (args[0] !== LISTEN_STATEMENT) {
      return query.apply(this, args);
    }
    querySpy.mockRestore();
    return Promise.reject(new Error('cannot execute LISTEN during recovery'));
  });
}

it('limits how long an abandoned transaction keeps its locks', async () => {
  const { rows } = await db.$client.query('show idle_in_transaction_session_timeout');

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
});

it('reconnects the listener after a rejected LISTEN', async () => {
  const onReconnect = vi.fn();
  const options = { connectionString: config.DATABASE_URL, channel: 'test_channel', logger, onPayload: vi.fn() };
  onTestFinished(await startListener({ ...options, onReconnect }));
  rejectNextListen();

  await db.$client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = $1',
    [LISTEN_STATEMENT],
  );

  await vi.waitFor(() => expect(onReconnect).toHaveBeenCalledOnce(), 15_000);
});
