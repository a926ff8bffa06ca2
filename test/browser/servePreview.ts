import { ensureEmulatorStack } from '../../dev/launcher/emulatorStack';
import { ensurePreviewServer } from '../../dev/launcher/metro';
import { reseedStack } from '../../dev/launcher/reseedStack';
import { runCommand } from '../../scripts/runCommand';
import { getBrowserPortOffset } from '../support/workerPortOffset';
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
  await Promise.all([prepareBackend(getBrowserPortOffset()), preparePreview()]);
  console.log('The preview is ready.');
});
