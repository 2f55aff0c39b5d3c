/**
 * Makes the database log every row that a committed transaction inserts, updates or deletes.
 * It leaves out `phone_lockouts` and `account_confirmations`, which count rejected attempts,
 * `access_log_entries`, which records reads, and a change of only `users.lastActiveAt`, which any
 * authenticated request can make.
 */
export async function installWriteLog({ dataSource }) {
  const tables = await dataSource.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')
       AND tablename NOT IN ('phone_lockouts', 'account_confirmations', 'access_log_entries')`,
  );
  await dataSource.query(`
    CREATE UNLOGGED TABLE write_log ("tableName" text);
    CREATE FUNCTION log_write() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF TG_TABLE_NAME <> 'users'
        OR to_jsonb(OLD) - 'lastActiveAt' IS DISTINCT FROM to_jsonb(NEW) - 'lastActiveAt' THEN
        INSERT INTO public.write_log VALUES (TG_TABLE_NAME);
      END IF;
      RETURN NULL;
    END $$`);
  for (const { name } of tables) {
    await dataSource.query(
      `CREATE TRIGGER log_write AFTER INSERT OR UPDATE OR DELETE ON ${name}
       FOR EACH ROW EXECUTE FUNCTION log_write()`,
    );
  }
}

/** Empties the log, and returns the names of the tables that it held. */
export async function drainWriteLog({ dataSource }) {
  const [rows] = await dataSource.query('DELETE FROM write_log RETURNING "tableName"');
  return [...new Set(rows.map((row) => row.tableName))];
}
