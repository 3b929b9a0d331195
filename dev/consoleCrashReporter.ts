import type { CrashReporter } from '@/core/device/services';

export const consoleCrashReporter: CrashReporter = { recordError: (error) => console.error(error) };
