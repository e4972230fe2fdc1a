import type { Settings } from "../settings";

/**
 * Keeps the rows that a query reads from changing until the transaction ends, without making
 * other readers wait. SQLite needs nothing, as it runs one transaction at a time.
 */
export function holdRows<Query extends { forShare(): Query }>(
  { DATABASE_URL }: Settings,
  query: Query,
): Query {
  return DATABASE_URL ? query.forShare() : query;
}
