import { runCommand } from '../../scripts/runCommand';
import { getEmulatorPorts } from '../emulatorPorts';
import { startEmulatorStack } from '../launcher/emulatorStack';
import { getPortOffset } from '../launcher/ports';
import { getStackLogPath } from '../launcher/stackFiles';

runCommand(async () => {
  const portOffset = getPortOffset('dev');
  await startEmulatorStack(portOffset);

  const { auth, firestore, functions, storage } = getEmulatorPorts(portOffset);
  console.log(
    `Emulators ready: Auth ${auth}, Firestore ${firestore}, Functions ${functions}, Storage ${storage}.`,
  );
  console.log(`Log: ${getStackLogPath(portOffset)}. Press Ctrl-C to stop.`);
});
