const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
};

/** jest-expo's own Babel caller, plus React Compiler, which the bundles use. */
const BABEL_CALLER = {
  name: 'metro',
  bundler: 'jest',
  platform: 'ios',
  supportsReactCompiler: true,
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
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: BABEL_CALLER }] },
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
