import {
  SITE_DIFFICULTIES,
  SITE_ENTRIES,
  type SiteDifficulty,
  type SiteEntry,
} from '@reefcall/core/sites/site';

import { getFieldText, type SourceRecord } from './sourceRecord';

const DIFFICULTY_PATTERNS: Record<SiteDifficulty, RegExp> = {
  1: /^(1|beginners?|easy|novice)$/,
  2: /^(2|intermediate|medium|moderate)$/,
  3: /^(3|advanced|hard|difficult|expert)$/,
};

const ENTRY_PATTERNS: Record<SiteEntry, RegExp> = {
  shore:
    /^(from )?(shore|beach|land|stairs?|steps|ladder|pier|jetty|ramp|stones?|rocks?)( dive| entry| only)?$/,
  boat: /^(by )?(boat|liveaboard|rib|zodiac)( dive| entry| only)?$/,
};

function splitList(text: string): string[] {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[.,]0*$/, '')
    .split(/[;:,/&–-]|\b(?:or|and|to)\b/)
    .map((item) => item.trim());
}

/** Reads the difficulty of `record`. A list, such as "2;3", gives its hardest item. */
export function parseDifficulty(record: SourceRecord, warnings: string[]): SiteDifficulty | null {
  const text = getFieldText(record, 'difficulty');
  if (text === null) return null;

  const difficulties = splitList(text).map((item) =>
    SITE_DIFFICULTIES.find((difficulty) => DIFFICULTY_PATTERNS[difficulty].test(item)),
  );
  // An unknown item, as in "3/5", means that the source uses another scale.
  if (difficulties.includes(undefined)) {
    warnings.push(`dropped difficulty "${text}": expected 1, 2, 3, beginner, intermediate or advanced`);
    return null;
  }
  return SITE_DIFFICULTIES.findLast((difficulty) => difficulties.includes(difficulty)) ?? null;
}

/** Reads the entry type of `record`. A site with both types is a shore site, since it needs no boat. */
export function parseEntry(record: SourceRecord, warnings: string[]): SiteEntry | null {
  const text = getFieldText(record, 'entry');
  const items = splitList(text ?? '');
  const entry = SITE_ENTRIES.find(
    (candidate) =>
      items.some((item) => ENTRY_PATTERNS[candidate].test(item)) ||
      record.values.get(`scubadivingentry${candidate}`) === 'yes',
  );
  if (!entry && text !== null) warnings.push(`dropped entry "${text}": expected shore or boat`);
  return entry ?? null;
}
