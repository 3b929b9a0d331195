import type { Job } from '../../job.js';
import { remindApprovers } from './reminders.js';

// Hourly in the daytime, so that an outage at 09:00 delays the day's reminder and does not skip it.
export const approvalJobs: Job[] = [{ pattern: '0 0 9-20 * * *', run: remindApprovers }];
