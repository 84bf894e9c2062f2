import type { CrashReporter } from '@/services/crash-reporter';

export const standInCrashReporter: CrashReporter = {
  start: () => undefined,
  recordError: (error) => console.error(error),
};
