import { DAY_MS, HOUR_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import { compact } from 'es-toolkit';

/** "1 site", "1,200 sites". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present: "32 m · Boat · Advanced". */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}

/** "12 min", "21 h" or "3 days", rounded down. */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
  if (durationMs < DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return formatCount(Math.floor(durationMs / DAY_MS), 'day');
}

/** "just now" or "12 min ago". */
export function formatAge(time: number, currentTime: number): string {
  const ageMs = currentTime - time;
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}
