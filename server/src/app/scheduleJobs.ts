import { Cron } from 'croner';

import type { Dependencies } from '../dependencies.js';
import { JOBS } from './jobs.js';

/** Returns a function that stops the schedules and waits for the running jobs. */
export function scheduleJobs(dependencies: Dependencies): () => Promise<void> {
  const runningJobs = new Set<Promise<void>>();

  const schedules = JOBS.map(
    ({ pattern, run }) =>
      new Cron(pattern, { protect: true, timezone: 'Asia/Kolkata' }, async () => {
        const runningJob = run(dependencies).catch((error: unknown) =>
          dependencies.logger.error({ err: error, jobName: run.name }, 'Job failed'),
        );
        runningJobs.add(runningJob);
        await runningJob;
        runningJobs.delete(runningJob);
      }),
  );

  return async () => {
    for (const schedule of schedules) schedule.stop();
    await Promise.all(runningJobs);
  };
}
