import type { crashReports as phoneReports } from './crash-reports';

/** Crashlytics has no web version, so a crash goes no further than the browser's console. */
export const crashReports: typeof phoneReports = {
  record: (error) => reportError(error),
  identify: () => undefined,
};
