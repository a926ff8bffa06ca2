/** Rebuilds the app's gazetteer and the server's region data. Commit both files afterwards. */
import { writeFileSync } from 'node:fs';

import { buildGazetteerData } from './gazetteer/buildGazetteerData';
import { buildRegionData } from './gazetteer/buildRegionData';
import { loadRegionSamples } from './gazetteer/regionSamples';
import { loadSearchableLocations } from './gazetteer/searchableLocations';
import { readDiveLocations } from './gazetteer/sources';
import { getRepositoryPath } from './repositoryPath';
import { runCommand } from './runCommand';

function writeJson(relativePath: string, data: object): void {
  const text = `${JSON.stringify(data)}\n`;
  writeFileSync(getRepositoryPath(relativePath), text);
  console.log(`Wrote ${relativePath} (${Math.round(Buffer.byteLength(text) / 1024)} KB)`);
}

async function main(): Promise<void> {
  const diveLocations = readDiveLocations();
  const samples = await loadRegionSamples(diveLocations);
  const locations = await loadSearchableLocations(samples, diveLocations);
  writeJson('functions/src/locations/regions.generated.json', await buildRegionData(samples, diveLocations));
  writeJson('app/src/services/geocoding/gazetteer.generated.json', buildGazetteerData(locations));
}

runCommand(main);
