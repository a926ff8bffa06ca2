import { ensureEmulatorStack } from '../../dev/launcher/emulatorStack';
import { ensurePreviewServer } from '../../dev/launcher/metro';
import { getPortOffset } from '../../dev/launcher/ports';
import { reseedStack } from '../../dev/launcher/reseedStack';
import { runCommand } from '../../scripts/runCommand';
import { buildPreviewBundle } from './preview';

async function prepareBackend(portOffset: number) {
  await ensureEmulatorStack(portOffset);
  await reseedStack(portOffset);
}

async function preparePreview() {
  await ensurePreviewServer();
  await buildPreviewBundle();
}

runCommand(async () => {
  await Promise.all([prepareBackend(getPortOffset('test')), preparePreview()]);
  console.log('The preview is ready.');
});
