import { APP_NAME } from "@paddlerack/core/brand";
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
type OpenFile = SqliteDatabase & { inTransaction: boolean };

export function sqliteDialect(file: string): Dialect {
  const database = openFile(file);
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new Driver(database),
    createAdapter: () => new TransactionalAdapter(),
  });
}

/** Writes one moment of a database that may be in use to a new file. */
export function snapshotSqlite(file: string, copy: string): void {
  const database = new Sqlite(file, { fileMustExist: true });
  try {
    const migrated = database.prepare(
      "select 1 from sqlite_master where name = 'kysely_migration'",
    );
    if (!migrated.get()) throw new Error(`${file} is not a ${APP_NAME} database.`);
    database.prepare("vacuum into ?").run(copy);
  } finally {
    database.close();
  }
}

function openFile(file: string): OpenFile {
  const database = new Sqlite(file, { timeout: 10_000 });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  const statements = new LRUCache<string, SqliteStatement>({
    max: 1000,
    memoMethod: (sql) => withBooleans(database.prepare(sql)),
  });
  return {
    prepare: (sql) => statements.memo(sql),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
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

class Driver extends SqliteDriver {
  constructor(private readonly database: OpenFile) {
    super({ database });
  }

  /** A commit that meets a full disk rolls itself back. Doing so again would hide its error. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }

  /** A plain BEGIN fails at once, not after the busy timeout, if another process writes first. */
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
