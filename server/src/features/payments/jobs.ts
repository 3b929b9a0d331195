import type { Job } from '../../job.js';
import { reconcileOpenOrders } from './settlement.js';

export const paymentJobs: Job[] = [{ pattern: '*/2 * * * * *', run: reconcileOpenOrders }];
