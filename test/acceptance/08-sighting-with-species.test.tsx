import { screen } from '@testing-library/react-native';

import { getSampleTaxon } from '../../dev/fakes/sampleTaxa';
import { pressButton } from '../support/pressButton';
import { readCollection } from '../support/seedDocuments';
import { attachPhoto, openSightingForm, saveSighting, typeSpecies } from '../support/sightings';

it('shows a sighting with a suggested taxon in the logbook and the feed', async () => {
  const app = await openSightingForm();

  await typeSpecies('octopus');
  await pressButton(/Day Octopus/);
  await attachPhoto();
  await saveSighting();

  expect(await readCollection('sightings')).toMatchObject([getSampleTaxon('Day Octopus')]);
  expect(await screen.findByLabelText('Day Octopus, 1 sighting')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sightings: 1')).toBeOnTheScreen();
  await app.restartApp({ url: 'reefcall://discover' });
  await pressButton('See all sightings');
  expect(await screen.findByLabelText(/^Day Octopus, Approximate area/)).toBeOnTheScreen();
});
