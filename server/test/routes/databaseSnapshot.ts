import {sql} from 'kysely';

/** Copies every table, and returns a function that restores the copied rows. */
export async function takeSnapshot(db) {
  const {rows} = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);
  const joinForTables = (buildSql, separator) =>
    rows.map(({tablename}) => buildSql(tablename)).join(separator);

  const copies = joinForTables(table => `create table snapshot.${table} as table ${table}`, ';');
  await sql.raw(`create schema snapshot; ${copies}`).execute(db);

  // Foreign keys are checked at the end of a statement, so the order of the tables is irrelevant.
  const deletions = joinForTables(table => `old_${table} as (delete from ${table})`, ',');
  const insertions = joinForTables(
    table => `new_${table} as (insert into ${table} table snapshot.${table})`,
    ',',
  );
  // The lock excludes the push job, which is the only concurrent writer.
  const statements = `
    lock table notifications in exclusive mode;
    with ${deletions} select;
    with ${insertions} select;
  `;
  return async function restoreSnapshot() {
    await sql.raw(statements).execute(db);
  };
}
