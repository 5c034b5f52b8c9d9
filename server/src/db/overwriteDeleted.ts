import {sql} from 'kysely';
import type {Context} from '../context';

/** SQLite keeps deleted rows in its files until its write-ahead log is emptied. */
export async function overwriteDeleted({db, dbLocation}: Context) {
  if (dbLocation.engine === 'postgres') {
    return;
  }
  await db.connection().execute(async sqlite => {
    const {rows} = await sql<{timeout: number}>`pragma busy_timeout`.execute(
      sqlite,
    );
    // Waiting for a backup in progress would hold up every request.
    await sql`pragma busy_timeout = 0`.execute(sqlite);
    try {
      await sql`pragma wal_checkpoint(truncate)`.execute(sqlite);
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(rows[0]!.timeout)}`.execute(
        sqlite,
      );
    }
  });
}
