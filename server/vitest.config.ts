import { defineConfig } from 'vitest/config';

const TIME_ZONES = ['UTC', 'Asia/Kolkata', 'America/Los_Angeles'];
const TIME_ZONE_TEST_PATTERN = 'test/**/*.timeZone.test.ts';
const PROJECT_OPTIONS = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  execArgv: ['--import', './dev/registerTsx.js'],
};

export default defineConfig({
  test: {
    // The default is one worker on two cores, and on many cores it exceeds PostgreSQL's max_connections.
    maxWorkers: 4,
    projects: [
      {
        test: {
          name: 'server',
          include: ['test/**/*.test.ts'],
          exclude: [TIME_ZONE_TEST_PATTERN],
          ...PROJECT_OPTIONS,
        },
      },
      ...TIME_ZONES.map((timeZone) => ({
        test: {
          name: `TZ=${timeZone}`,
          include: [TIME_ZONE_TEST_PATTERN],
          env: { TZ: timeZone },
          ...PROJECT_OPTIONS,
        },
      })),
    ],
  },
});
