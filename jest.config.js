const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

/** A project that runs in plain Node, without React Native. */
const createNodeProject = (displayName, roots) => ({
  displayName,
  roots,
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  moduleNameMapper: sourceAlias,
  setupFiles: ['<rootDir>/test/utils/setupPropertyTests.ts'],
});

const createBrowserProject = (displayName, roots) => ({
  ...createNodeProject(displayName, roots),
  globalSetup: '<rootDir>/test/utils/startBrowserTests.ts',
  globalTeardown: '<rootDir>/test/utils/stopBrowserTests.ts',
});

const createScreenProject = (displayName, platform, roots) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  roots,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/utils/setupScreenTests.ts'],
  moduleNameMapper: {
    '^axios$': require.resolve('axios'), // The Node build, which sends real loopback requests.
    '\\.(otf|ttf)$': '<rootDir>/test/utils/fontMock.js',
    ...sourceAlias,
  },
});

module.exports = {
  testTimeout: 180_000, // The first render transforms every route when the cache is cold.
  projects: [
    createNodeProject('unit', ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts']),
    createScreenProject('ios', 'ios', ['<rootDir>/src', '<rootDir>/test/screens']),
    createScreenProject('android', 'android', ['<rootDir>/src', '<rootDir>/test/screens']),
    // No fault handling depends on the platform, so one is enough.
    createScreenProject('faults', 'ios', ['<rootDir>/test/faults']),
    createNodeProject('contract', ['<rootDir>/test/contract']),
    createBrowserProject('browser', ['<rootDir>/test/browser']),
    // Browser tests that also need the recorded responses.
    createBrowserProject('replay', ['<rootDir>/test/replay']),
  ],
};
