/** Returns the rows of each table as JSON, by table name. */
export async function createDatabaseSnapshot(dataSource) {
  const tables = await dataSource.query(
    `SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const columns = tables.map(({ name }) => `(SELECT json_agg(${name}.*) FROM ${name}) AS ${name}`);
  const [rowsByTable] = await dataSource.query(`SELECT ${columns.join(', ')}`);
  return rowsByTable;
}

/** Replaces every row with those of `rowsByTable`, restarts the sequences, and empties the job queue. */
export async function restoreDatabaseSnapshot(dataSource, rowsByTable) {
  const tables = Object.keys(rowsByTable);
  // Foreign keys are checked at the end of a statement, so within one the order does not matter.
  const deletions = tables.map((table) => `deleted_${table} AS (DELETE FROM ${table})`);
  await dataSource.query(`
    WITH ${deletions.join(', ')} SELECT;
    SELECT setval(quote_ident(sequencename), start_value, false)
      FROM pg_sequences WHERE schemaname = 'public';
    SELECT graphile_worker.force_unlock_workers(ARRAY(SELECT locked_by FROM graphile_worker.jobs));
    SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`);

  for (const [table, rows] of Object.entries(rowsByTable)) {
    if (rows) {
      await dataSource.query(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
        [JSON.stringify(rows)],
      );
    }
  }
}
