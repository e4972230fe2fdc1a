import { afterAll } from "vitest";
import { TestServer } from "./testServer";

/** `const server = await serverForSuite()` at the top of a test file. */
export async function serverForSuite(settings?: Record<string, string>): Promise<TestServer> {
  const server = await TestServer.start(settings);
  afterAll(() => server.close());
  return server;
}
