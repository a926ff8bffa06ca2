import { bundleFunctions } from './bundleFunctions';
import { getRepositoryPath } from './repositoryPath';
import { runCommand } from './runCommand';

runCommand(async () => {
  await bundleFunctions('functions/src/index.ts', getRepositoryPath('functions/dist'));
});
