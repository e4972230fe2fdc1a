import { startPostgres } from "./postgresCluster";

/** Vitest's global set-up for `npm run test:postgres`. */
export default async function setUpPostgres(): Promise<() => Promise<void>> {
  // Only the server processes are killed in tests, so the disk's durability isn't under test.
  const cluster = await startPostgres(["fsync=off", "max_connections=300"]);
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.remove;
}
