import { parseArgs } from 'node:util';

import { connectToProject, PROJECT_OPTIONS } from './connectToProject';
import { migrateToVersion2 } from './migrations/migrateToVersion2';
import { runCommand } from './runCommand';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: PROJECT_OPTIONS });
  await migrateToVersion2(await connectToProject(values));
  console.log('The data is in format version 2');
}

runCommand(main);
