import { getSpeciesName, type Taxon } from '@reefcall/core/sightings/taxon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { SpeciesSubtitle } from './SpeciesSubtitle';

interface SpeciesHeadingProps {
  taxon: Taxon;
}

export function SpeciesHeading({ taxon }: SpeciesHeadingProps): ReactElement {
  return (
    <View>
      <AppText variant="heading" accessibilityRole="header">
        {getSpeciesName(taxon)}
      </AppText>
      <SpeciesSubtitle taxon={taxon} variant="body" />
    </View>
  );
}
