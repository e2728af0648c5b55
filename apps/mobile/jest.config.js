function createProject(platform, filePattern) {
  return {
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: {
      defaultPlatform: platform,
      platforms: ["android", "ios", "native"]
    },
    testMatch: [`<rootDir>/test/${filePattern}.test.{ts,tsx}`],
    resolver: "<rootDir>/test/support/resolver.js",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "@shopify/flash-list/jestSetup"
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      "node_modules/(?!(@?react-native|@react-navigation|@gorhom|@noble|@shopify|lucide-react-native|uuid))"
    ]
  };
}

module.exports = {
  projects: [
    createProject("ios", "**/*"),
    // Only the adapters and the kit have code for one platform. The other files exercise them in the whole app.
    createProject("android", "{platform/*,kit,files,app-lock,chat,chat-groups}")
  ],
  // The default leaves one core idle, which doubles the duration on two cores.
  maxWorkers: "100%",
  // The first test of a cold run also waits for Babel to compile lazily loaded modules.
  testTimeout: 180_000
};
