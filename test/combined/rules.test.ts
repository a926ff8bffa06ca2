// This module registers hooks, which must apply to every file and not only to the first that imports it.
import '../support/rules';

import { describeTestFiles } from './describeTestFiles';

describeTestFiles('test/rules/**/*.test.ts');
