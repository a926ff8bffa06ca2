import { runCommand } from '../../scripts/runCommand';
import { isStackRunning } from '../launcher/emulatorStack';
import { getPortOffset } from '../launcher/ports';
import { reseedStack } from '../launcher/reseedStack';

runCommand(async () => {
  const portOffset = getPortOffset('dev');
  if (!(await isStackRunning(portOffset))) {
    throw new Error('The emulators are not running. Start them with `npm run dev` or `npm run emulators`.');
  }
  await reseedStack(portOffset);
  console.log('Cleared and seeded the emulators.');
});
