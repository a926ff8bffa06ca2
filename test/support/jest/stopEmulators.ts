export { stopWorkerStacks as default } from './workerStacks';
