import { parseArgs } from 'node:util';

import { connectToProject, PROJECT_OPTIONS } from './connectToProject';
import { runCommand } from './runCommand';
import { updateModeratorFlag } from './updateModeratorFlag';

const USAGE = 'Usage: npm run moderator -- grant|revoke EMAIL [--project PROJECT_ID]';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: PROJECT_OPTIONS, allowPositionals: true });
  const [action, email] = positionals;
  if ((action !== 'grant' && action !== 'revoke') || email === undefined || positionals.length > 2) {
    throw new Error(USAGE);
  }

  const isModerator = action === 'grant';
  await updateModeratorFlag(await connectToProject(values), email, isModerator);
  console.log(`${email} is ${isModerator ? 'now' : 'no longer'} a moderator`);
}

runCommand(main);
