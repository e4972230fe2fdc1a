import { PostgresDialect, type Dialect } from "kysely";
import pg from "pg";
import type { Logger } from "pino";

// Times and counts are bigints, all far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPool(connectionString: string, max: number, log: Logger): pg.Pool {
  // Every query here is short. On a large table, compiling one cost 30 times more than running it.
  const options = "-c jit=off";
  const pool = new pg.Pool({ connectionString, max, options, connectionTimeoutMillis: 10_000 });
  // Without these listeners, a restart of PostgreSQL would end the process.
  const report = (error: Error): void => log.warn(`database connection lost: ${error.message}`);
  pool.on("error", report);
  pool.on("connect", (client) => client.on("error", report));
  return pool;
}

export function postgresDialect(connectionString: string, log: Logger): Dialect {
  return new PostgresDialect({ pool: openPool(connectionString, 10, log) });
}
