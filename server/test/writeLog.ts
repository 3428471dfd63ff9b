import type { TestServer } from './testServer.ts';

export interface WriteLog {
  /** Returns the response to `request`, with the tables in which it committed a change. */
  recordWrites<Response>(request: PromiseLike<Response>): Promise<{ response: Response; writtenTables: string[] }>;
}

// Attempt counters are left out: a rejected request is meant to count.
const CREATE_TRIGGERS = `
  create table write_log (table_name text);
  create function log_write() returns trigger language plpgsql as $$
    begin insert into public.write_log values (tg_table_name); return null; end $$;
  do $$ declare name text; begin
    for name in
      select format('%I.%I', schemaname, tablename) from pg_tables
      where schemaname = 'public' and tablename not in ('write_log', 'rate_limits')
        or (schemaname, tablename) = ('pgboss', 'job')
    loop
      execute format(
        'create trigger log_write after insert or update or delete on %s for each row execute function log_write()', name);
    end loop;
  end $$`;

/** Logs every written row through database triggers. A rollback also removes the transaction's log entries. */
export async function startWriteLog(server: TestServer): Promise<WriteLog> {
  const pool = server.dependencies.db.$client;
  await pool.query(CREATE_TRIGGERS);
  return {
    async recordWrites(request) {
      await pool.query('delete from write_log');
      // A supertest request is sent only when it is awaited.
      const response = await request;
      const { rows } = await pool.query<{ name: string }>('select distinct table_name as name from write_log');
      return { response, writtenTables: rows.map(({ name }) => name) };
    },
  };
}
