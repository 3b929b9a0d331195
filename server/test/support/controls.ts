/** What the app's tests can ask of their server process. Arguments and results travel as JSON. */
import { seedEmptyDatabase } from '../../dev/seed/index.js';
import { TEST_LOGINS } from '../../dev/seed/testLogins.js';
import { clock, dependencies } from './context.js';
import { createUser } from './factories/index.js';

export { runGrantStateAdmin } from './commands.js';
export { resetContext, runJobs } from './context.js';
export * from './factories/index.js';
export { listNotificationTypes } from './storedNotifications.js';

export const { setCurrentTime, advanceMinutes, advanceSeconds } = clock;

export function getLastCode() {
  return dependencies.codeSender.getLastCode();
}

export function seedSeason() {
  return seedEmptyDatabase(dependencies);
}

/** Returns a session of one of the seeded season's test logins. */
export function signInTestLogin(role: keyof typeof TEST_LOGINS, language: 'en' | 'kn' = 'en') {
  return createUser({ ...TEST_LOGINS[role], language, roles: [] });
}
