import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import reactHooks from "eslint-plugin-react-hooks";
import typescript from "typescript-eslint";

// A feature may import only those before it, which rules out cycles.
const FEATURES = [
  "photos",
  "accounts",
  "notifications",
  "billing",
  "places",
  "courts",
  "groups",
  "events",
  "chat",
  "leagues",
];
const TESTS = ["**/*.test.ts", "**/*.test.tsx", "e2e/**", "mobile/testing/**"];

const forbid = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });
const upTo = (folders) => `^(\\.\\./)+(${folders.join("|")})(/|$)`;
const notTheApp = { regex: "^@/|/mobile/", message: "The server never imports the app." };

const featureBoundaries = FEATURES.map((feature, rank) => ({
  files: [`server/src/${feature}/**`],
  ignores: TESTS,
  rules: forbid(
    notTheApp,
    {
      regex: upTo([...FEATURES.slice(rank + 1), "cli", "demo", "testing"]),
      message: `${feature} comes earlier in the feature order: raise a signal instead.`,
    },
    {
      regex: `^(\\.\\./)+(${FEATURES.join("|")})/`,
      message: "Reach another feature through its index.",
    },
  ),
}));

export default defineConfig(
  globalIgnores(["dist", "**/.expo", "mobile/ios", "mobile/android", "**/test-results"]),
  js.configs.recommended,
  {
    files: ["mobile/**"],
    extends: [expo.map((config) => ({ ...config, plugins: adaptPlugins(config.plugins) }))],
    rules: {
      ...forbid({ regex: "@paddlerack/server|/server/", message: "The app imports only core." }),
      // tsc checks these, and far faster.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/named": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  typescript.configs.strict,
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  { files: TESTS, rules: { "@typescript-eslint/no-non-null-assertion": "off" } },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { process: "readonly", console: "readonly", URL: "readonly" } },
  },
  { files: ["mobile/**"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["core/**"],
    ignores: TESTS,
    rules: forbid({ regex: "^(?!\\.|zod|luxon|@turf)", message: "core holds pure rules: no I/O." }),
  },
  {
    files: ["server/src/platform/**"],
    ignores: TESTS,
    rules: forbid(notTheApp, { regex: upTo(FEATURES), message: "platform knows no feature." }),
  },
  featureBoundaries,
);

/**
 * ESLint refuses a plugin that two presets register, and Expo's copy of the hooks plugin predates
 * `useEffectEvent`.
 */
function adaptPlugins(plugins = {}) {
  return Object.fromEntries(
    Object.entries(plugins)
      .filter(([name]) => name !== "@typescript-eslint")
      .map(([name, plugin]) => [name, name === "react-hooks" ? reactHooks : plugin]),
  );
}
