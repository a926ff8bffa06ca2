import { once } from 'es-toolkit';

import { getRepositoryPath } from '../repositoryPath';
import { parseSites } from './parseSites';
import { readSourceFile } from './readSourceFile';

export const readStarterCatalogue = once(() =>
  parseSites(readSourceFile(getRepositoryPath('data', 'starter-sites.geojson'))),
);
