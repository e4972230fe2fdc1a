import { execSync } from "node:child_process";
import { rmSync } from "node:fs";

rmSync("dist/web", { recursive: true, force: true });
execSync("npx expo export --platform web --output-dir ../dist/web", {
  cwd: "mobile",
  stdio: "inherit",
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});
