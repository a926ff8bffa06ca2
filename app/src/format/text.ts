import { DAY_MS, HOUR_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import { compact } from 'es-toolkit';

// On Hermes `toLocaleString` constructs a NumberFormat on every call, which is slow.
const numberFormat = new Intl.NumberFormat('en-GB');

/** "1,200" or "0.5". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 site", "1,200 sites". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present: "32 m · Boat · Advanced". */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}

/** Puts a no-break space after each number that a word follows, so that a line never ends inside "30 km". */
export function bindNumbersToUnits(text: string): string {
  return text.replace(/(\d) (?=[a-z°])/g, '$1\u00A0');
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
