const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setUp.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
});

module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: 2,
  // With an empty cache, the first test of a screen waits while React Native is compiled.
  testTimeout: 180_000,
};
