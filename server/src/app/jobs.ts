import { approvalJobs } from '../features/approvals/jobs.js';
import { authJobs } from '../features/auth/jobs.js';
import { broadcastJobs } from '../features/broadcasts/jobs.js';
import { entryJobs } from '../features/entries/jobs.js';
import { fileJobs } from '../features/files/jobs.js';
import { notificationJobs } from '../features/notifications/jobs.js';
import { paymentJobs } from '../features/payments/jobs.js';
import { refundJobs } from '../features/refunds/jobs.js';
import { transferJobs } from '../features/transfers/jobs.js';
import type { Job } from '../job.js';

export const JOBS: Job[] = [
  ...paymentJobs,
  ...refundJobs,
  ...entryJobs,
  ...approvalJobs,
  ...transferJobs,
  ...broadcastJobs,
  ...notificationJobs,
  ...authJobs,
  ...fileJobs,
];
