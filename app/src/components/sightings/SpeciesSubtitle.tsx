import type { Taxon } from '@reefcall/core/sightings/taxon';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatSpeciesSubtitle } from '../../format/sightingLabels';
import { AppText } from '../ui/AppText';

interface SpeciesSubtitleProps extends Pick<ComponentProps<typeof AppText>, 'variant' | 'numberOfLines'> {
  taxon: Taxon;
}

export function SpeciesSubtitle({
  taxon,
  variant = 'secondary',
  numberOfLines,
}: SpeciesSubtitleProps): ReactElement {
  return (
    <AppText
      variant={variant}
      color="onSurfaceVariant"
      numberOfLines={numberOfLines}
      style={taxon.commonName !== null && styles.scientificName}
    >
      {formatSpeciesSubtitle(taxon)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  scientificName: { fontStyle: 'italic' },
});
