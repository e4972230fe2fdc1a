import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type SqliteStatement,
} from "kysely";
import { LRUCache } from "lru-cache";

type Row = Record<string, unknown>;

export function sqliteDialect(file: string): Dialect {
  const config = { database: openFile(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteLockingDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}

function openFile(file: string): SqliteDatabase {
  const database = new Sqlite(file, { timeout: 10_000 });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  const statements = new LRUCache<string, SqliteStatement>({
    max: 1000,
    memoMethod: (sql) => withBooleans(database.prepare(sql)),
  });
  return { prepare: (sql) => statements.memo(sql), close: () => database.close() };
}

/** SQLite has no booleans, so they are converted in and, for columns declared so, out. */
function withBooleans(statement: Sqlite.Statement<unknown[], Row>): SqliteStatement {
  const flags = statement.reader
    ? statement.columns().filter((column) => column.type?.toLowerCase() === "boolean")
    : [];
  const bind = (parameters: readonly unknown[]): unknown[] =>
    parameters.map((value) => (typeof value === "boolean" ? Number(value) : value));
  const convert = (row: Row): Row => {
    for (const { name } of flags) if (row[name] !== null) row[name] = Boolean(row[name]);
    return row;
  };
  return {
    reader: statement.reader,
    run: (parameters) => statement.run(bind(parameters)),
    all: (parameters) => statement.all(bind(parameters)).map(convert),
    *iterate(parameters) {
      for (const row of statement.iterate(bind(parameters))) yield convert(row);
    },
  };
}

/** A plain BEGIN fails at once, not after the busy timeout, if another process writes first. */
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

/** Runs migrations in one transaction, so a crash or a second process can't half-apply them. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}
