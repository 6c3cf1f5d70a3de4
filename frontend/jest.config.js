const path = require('node:path');

// These are published as ES modules only.
const UNBUILT = 'immer|react-redux|@reduxjs|@shopify/flash-list|vcard-creator';

function project(platform) {
  const { watchPlugins: _unused, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [skipLibraries, ...otherSkips] = preset.transformIgnorePatterns;
  const babel = {
    configFile: path.join(__dirname, 'babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
  };
  return {
    ...preset,
    rootDir: path.join(__dirname, '..'),
    roots: ['frontend', 'test'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/app/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/frontend/$1' },
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babel] },
    transformIgnorePatterns: [skipLibraries.replace('(?!(', `(?!(${UNBUILT}|`), ...otherSkips],
  };
}

// The phone is in another zone than the events, so that a time shown in the wrong one is caught.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  rootDir: '..',
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/app/start-server.cjs',
  globalTeardown: '<rootDir>/test/app/stop-server.cjs',
  testTimeout: 120_000,
};
