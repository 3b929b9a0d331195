import type { Job } from '../../job.js';
import { reconcileProcessingRefunds } from './providerRefunds.js';

export const refundJobs: Job[] = [{ pattern: '*/10 * * * * *', run: reconcileProcessingRefunds }];
