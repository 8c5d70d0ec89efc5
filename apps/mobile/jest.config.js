process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
// Keeps Node's own fetch, so that the app talks to a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

/** Renders the app as iOS and as Android would, with their own `.ios` and `.android` files. */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/phone/*.test.tsx", `<rootDir>/test/phone/${platform}/*.test.tsx`],
  setupFilesAfterEnv: ["<rootDir>/test/phone/native-modules.js"],
  resolver: "react-native-worklets/jest/resolver",
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/phone/no-styles.js",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
  transform: {
    "\\.mjs$": "babel-jest",
    // As the preset has it, but with `import()` made a `require`, which is all that Jest can run.
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        caller: { name: "metro", bundler: "jest", platform },
        plugins: [require.resolve("@babel/plugin-transform-dynamic-import")],
      },
    ],
  },
  // Many dependencies ship only ES modules or JSX. These large ones need no transform.
  transformIgnorePatterns: [
    "/node_modules/(react|react-test-renderer|zod|@babel|@formatjs)/.*\\.c?js$",
  ],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 240_000 };
