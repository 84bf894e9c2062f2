export type CrashReporter = {
  /** Installs the handlers for uncaught errors. */
  start(): void;
  recordError(error: Error): void;
};
