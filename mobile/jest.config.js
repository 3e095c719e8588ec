const ES_MODULES =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|nanoid|p-limit|yocto-queue";

module.exports = {
  // A cold start compiles React Native inside the first test.
  testTimeout: 300_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>", "<rootDir>/../dev"],
    testMatch: ["**/*.test.tsx"],
    setupFiles: ["<rootDir>/testing/nativeMocks.js", "<rootDir>/testing/wholeRenders.js"],
    setupFilesAfterEnv: ["<rootDir>/testing/strayColors.js"],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULES})`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
  })),
};
