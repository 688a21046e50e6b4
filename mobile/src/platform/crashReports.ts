/** Crashes are reported without being asked for. No report holds anything about the viewer. */
export interface CrashReports {
  /** For a fault in the app that it has survived. */
  record(error: unknown): void;
}
