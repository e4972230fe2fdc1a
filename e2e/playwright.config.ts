import { execFileSync } from "node:child_process";
import { defineConfig } from "@playwright/test";

const chromium =
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

export default defineConfig({
  testIgnore: process.env.SCRATCH ? [] : ["scratch/**"],
  outputDir: "test-results",
  timeout: 150_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  // A journey that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: process.env.CI ? "75%" : 1,
  reporter: "list",
  use: {
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: chromium,
      args: [
        "--disable-quic",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
        // The map needs WebGL, and test machines have no GPU.
        "--enable-unsafe-swiftshader",
      ],
    },
  },
});
