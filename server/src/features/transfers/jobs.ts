import type { Job } from '../../job.js';
import { remindOrganizers } from './reminders.js';

// Hourly in the daytime, so that the day's first transfer is announced within the hour.
export const transferJobs: Job[] = [{ pattern: '0 0 9-20 * * *', run: remindOrganizers }];
