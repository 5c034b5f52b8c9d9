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

class Driver extends SqliteDriver {
  constructor(private readonly sqlite: Database.Database) {
    const statements = new LRUCache<string, Database.Statement>({
      max: 500,
      memoMethod: text => sqlite.prepare(text),
    });
    super({
      database: {
        prepare: text => statements.memo(text),
        close: () => sqlite.close(),
      },
    });
  }

  // A deferred transaction that reads and then writes fails at once, without
  // waiting, when another connection has written in between.
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // A full disk rolls back by itself, and a second try would hide that error.
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.sqlite.inTransaction) {
      await super.rollbackTransaction(connection);
    }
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
  // A deleted account must not linger in the file's free pages.
  sqlite.pragma('secure_delete = ON');
  return Object.assign(new SqliteDialect({database: sqlite}), {
    createDriver: () => new Driver(sqlite),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}
