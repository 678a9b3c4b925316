const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
};

const nodeProject = {
  ...common,
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': 'babel-jest' },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testRegex: '(?<!\\.integration)\\.test\\.ts$',
    },
    {
      ...nodeProject,
      displayName: 'integration',
      testRegex: '\\.integration\\.test\\.ts$',
    },
    {
      ...common,
      displayName: 'components',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        'react-native-unistyles/mocks',
        '<rootDir>/constants/unistyles.ts',
        '<rootDir>/test/mockNativeModules.ts',
      ],
    },
  ],
};
