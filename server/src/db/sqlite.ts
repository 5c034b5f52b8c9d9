import Database from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import {LRUCache} from 'lru-cache';

class ImmediateDriver extends SqliteDriver {
  // A deferred transaction that reads and then writes fails at once, without
  // waiting, when another connection has written in between.
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  // SQLite can roll back schema changes, so a killed migration leaves no half.
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const sqlite = new Database(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  const statements = new LRUCache<string, Database.Statement>({
    max: 500,
    memoMethod: text => sqlite.prepare(text),
  });
  const config = {
    database: {
      prepare: (text: string) => statements.memo(text),
      close: () => sqlite.close(),
    },
  };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}
