import type { Site, SiteDifficulty, SiteEntry } from '@reefcall/core/sites/site';
import { convertLength } from '@reefcall/core/units/units';

import type { UnitFormatters } from './unitFormatters';

export const NOT_RECORDED_LABEL = 'Not recorded';

export const DIFFICULTY_LABELS: Record<SiteDifficulty, string> = {
  1: 'Beginner',
  2: 'Intermediate',
  3: 'Advanced',
};

export const ENTRY_LABELS: Record<SiteEntry, string> = { shore: 'Shore', boat: 'Boat' };

export function formatDifficulty(difficulty: SiteDifficulty | null): string {
  return difficulty === null ? NOT_RECORDED_LABEL : DIFFICULTY_LABELS[difficulty];
}

export function formatEntry(entry: SiteEntry | null): string {
  return entry === null ? NOT_RECORDED_LABEL : ENTRY_LABELS[entry];
}

/** "5–40 m", "To 18 m", "From 5 m" or "Not recorded". */
export function formatDepthRange(
  { units, formatLength }: UnitFormatters,
  { minDepthM, maxDepthM }: Pick<Site, 'minDepthM' | 'maxDepthM'>,
): string {
  if (maxDepthM === null) return minDepthM === null ? NOT_RECORDED_LABEL : `From ${formatLength(minDepthM)}`;
  if (minDepthM === null) return `To ${formatLength(maxDepthM)}`;
  if (minDepthM === maxDepthM) return formatLength(maxDepthM);
  return `${convertLength(minDepthM, units).value}–${formatLength(maxDepthM)}`;
}
