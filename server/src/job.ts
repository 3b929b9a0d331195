import type { Dependencies } from './dependencies.js';

export type Job = {
  /** A cron pattern with a seconds field, in the association's time zone. */
  pattern: string;
  /** Idempotent, and safe to run on several instances at once. */
  run: (dependencies: Dependencies) => Promise<void>;
};
