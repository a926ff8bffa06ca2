import path from 'node:path';
import { parseArgs } from 'node:util';

import { connectToProject, PROJECT_OPTIONS } from './connectToProject';
import { runCommand } from './runCommand';
import { type ParsedSites, parseSites } from './siteImport/parseSites';
import { readSourceFile } from './siteImport/readSourceFile';
import { writeSites } from './siteImport/writeSites';

const USAGE = `Usage: npm run import:sites -- FILE [--dry-run] [--attribution TEXT] [--project PROJECT_ID]

Imports dive sites from a UTF-8 GeoJSON or CSV file. A second run changes nothing.
  --dry-run      Print one JSON object for each accepted site, and use no database
  --attribution  The credit that the app shows, unless the rows name their own source
  --project      The Firebase project to write to; the default is the local emulators`;

const OPTIONS = {
  ...PROJECT_OPTIONS,
  'dry-run': { type: 'boolean' },
  attribution: { type: 'string' },
  help: { type: 'boolean' },
} as const;

function printSummary({ sites, skipMessages, warnings }: ParsedSites): void {
  skipMessages.forEach((message) => console.error(`Skipped ${message}`));
  warnings.forEach((message) => console.error(`Warning: ${message}`));
  const rowCount = sites.length + skipMessages.length;
  console.error(
    `Accepted ${sites.length} of ${rowCount} rows (skipped: ${skipMessages.length}, warnings: ${warnings.length})`,
  );
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [fileName] = positionals;
  if (values.help) return console.log(USAGE);
  if (fileName === undefined || positionals.length > 1) throw new Error(USAGE);

  // npm runs a script in the repository root, and keeps the caller's directory in INIT_CWD.
  const file = readSourceFile(path.resolve(process.env.INIT_CWD ?? '', fileName));
  const parsed = parseSites({ ...file, attribution: values.attribution ?? file.attribution });
  const { sites } = parsed;
  printSummary(parsed);
  if (sites.length === 0) throw new Error(`${fileName} has no site to import`);

  // npm consumes a --dry-run that comes before "--", and only sets this variable.
  if (values['dry-run'] || process.env.npm_config_dry_run === 'true') {
    return console.log(sites.map((site) => JSON.stringify({ ...site, source: 'seeded' })).join('\n'));
  }

  const { created, updated, unchanged, preserved } = await writeSites(
    await connectToProject(values),
    sites,
    (completedCount) => console.error(`Processed ${completedCount} of ${sites.length} sites`),
  );
  console.error(
    `Created ${created}, updated ${updated}, unchanged ${unchanged}, already added by a diver or another source ${preserved}`,
  );
}

// A reader such as `head` closes the pipe early, which is not a failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

runCommand(main);
