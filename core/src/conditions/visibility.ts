export const VISIBILITY_WINDOW_DAYS = 30;

/** The mean visibility in a site's visible reviews of recent dives. It is observed, never forecast. */
export interface RecentVisibility {
  /** Null when `diveCount` is 0. */
  visibilityM: number | null;
  diveCount: number;
}
