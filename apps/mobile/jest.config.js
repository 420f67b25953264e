const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const ESM_PACKAGES = ['hono', '@shopify/flash-list'];

function createProject({ watchPlugins, passWithNoTests, transformIgnorePatterns, ...preset }) {
  return {
    ...preset,
    rootDir: __dirname,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    // `renderRouter` installs fake timers, under which a fetch would never settle.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(createProject),
  // The first test of a run also compiles the app.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
