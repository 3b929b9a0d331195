import type { Job } from '../../jobs/job.js';
import { reconcileOpenOrders } from './settlement.js';

export const paymentJobs: Job[] = [{ pattern: '*/2 * * * * *', run: reconcileOpenOrders }];
