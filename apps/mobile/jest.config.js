/* global __dirname */
const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    resolver: "react-native-worklets/jest/resolver.js",
    // The platform presets name no Babel preset, and the app needs no Babel file of its own.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { ...preset.transform["\\.[jt]sx?$"][1], presets: ["babel-preset-expo"] },
      ],
    },
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      // The router must share the app's copy, as it does under Metro.
      "^react-native-safe-area-context$": require.resolve("react-native-safe-area-context"),
    },
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  };
};

module.exports = {
  projects: [project("ios"), project("android")],
  maxWorkers: "100%",
  testTimeout: 120_000,
};
