import { getRecordName, type ImportedSite, parseRecord } from './parseRecord';
import type { SourceFile, SourceRecord } from './sourceRecord';

export interface ParsedSites {
  sites: ImportedSite[];
  /** One message for each skipped record, with its location in the file and the reason. */
  skipMessages: string[];
  /** One message for each optional value that was dropped from an accepted site. */
  warnings: string[];
}

function describeProblem(record: SourceRecord, problem: string): string {
  const name = getRecordName(record);
  return `${record.label}${name === '' ? '' : ` ${JSON.stringify(name)}`}: ${problem}`;
}

export function parseSites({ records, attribution }: SourceFile): ParsedSites {
  const parsed: ParsedSites = { sites: [], skipMessages: [], warnings: [] };
  const labelsBySiteId = new Map<string, string>();

  for (const record of records) {
    const result = parseRecord(record, attribution);
    if ('skipReason' in result) {
      parsed.skipMessages.push(describeProblem(record, result.skipReason));
    } else if (labelsBySiteId.has(result.site.id)) {
      parsed.skipMessages.push(describeProblem(record, `duplicates ${labelsBySiteId.get(result.site.id)}`));
    } else {
      labelsBySiteId.set(result.site.id, record.label);
      parsed.sites.push(result.site);
      parsed.warnings.push(...result.warnings.map((warning) => describeProblem(record, warning)));
    }
  }
  return parsed;
}
