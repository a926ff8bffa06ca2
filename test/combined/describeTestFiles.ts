import { globSync } from 'tinyglobby';

import { getRepositoryPath } from '../../scripts/repositoryPath';

/** Adds the tests of each file that matches `pattern` to the calling file, so that their imports load once. */
export function describeTestFiles(pattern: string) {
  describe.each(globSync(pattern, { cwd: getRepositoryPath() }).sort())('%s', (testPath) => {
    require(getRepositoryPath(testPath));
  });
}
