const TIME_ZONES = ['UTC', 'Asia/Kolkata', 'America/Los_Angeles'];

function defineProject(displayName, platform, testMatch, options = {}) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!(.*react-native|expo|@expo|@shopify/flash-list|standard-navigation))',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    testEnvironment: '<rootDir>/test/support/environment.js',
    ...options,
  };
}

const screenTestOptions = {
  testEnvironmentOptions: { hasServer: true },
  setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.ts'],
};

module.exports = {
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which halves the speed of a two-core machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    defineProject('ios', 'ios', ['test/acceptance/**/*.test.tsx'], screenTestOptions),
    defineProject('android', 'android', ['test/{acceptance,screens}/**/*.test.tsx'], screenTestOptions),
    defineProject('unit', 'android', ['src/**/*.test.ts', 'src/**/*.test.tsx', 'test/parity/*.test.ts'], {
      testPathIgnorePatterns: ['\\.timeZone\\.test\\.'],
    }),
    {
      displayName: 'build',
      testMatch: ['<rootDir>/test/build/**/*.test.ts'],
      roots: ['<rootDir>/test/build'],
    },
    ...TIME_ZONES.map((timeZone) =>
      defineProject(`TZ=${timeZone}`, 'android', ['src/**/*.timeZone.test.*'], {
        testEnvironmentOptions: { timeZone },
      }),
    ),
  ],
};
