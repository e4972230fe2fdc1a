import { defineConfig } from "vitest/config";

export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === "postgres" ? "server/src/**/*.test.ts" : "{core,server}/src/**/*.test.ts"],
    globalSetup: mode === "postgres" ? ["server/src/testing/postgresSetup.ts"] : [],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 10 } },
  },
}));
