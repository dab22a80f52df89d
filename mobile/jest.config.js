const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setUp.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
});

// With an empty cache, the first test of a screen waits while React Native is compiled.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
