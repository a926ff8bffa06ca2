import { describeTestFiles } from './describeTestFiles';

describeTestFiles('test/acceptance/*.test.tsx');
