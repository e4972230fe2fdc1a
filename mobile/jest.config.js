const TRANSFORMED = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify",
  "@reduxjs",
  "react-redux",
  "immer",
  "uuid",
  "supercluster",
  "kdbush",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ["<rootDir>/testing/mocks.tsx", "<rootDir>/testing/lifecycle.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join("|")})`],
});

// On a cold cache, the first test of a screen also pays for compiling it.
module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 180_000,
  // Some timers outlive their tests, and would keep a run with one worker from ending.
  forceExit: true,
};
