import type { SightingFormOutput, SightingFormValues } from '@reefcall/core/sightings/sightingForm';
import { getSpeciesName, type Taxon } from '@reefcall/core/sightings/taxon';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { PickerField } from '../../../components/form/PickerField';
import { Sheet } from '../../../components/ui/Sheet';
import { formatSpeciesSubtitle } from '../../../format/sightingLabels';
import { SpeciesSearch } from './SpeciesSearch';

interface SpeciesFieldProps {
  control: Control<SightingFormValues, unknown, SightingFormOutput>;
}

export function SpeciesField({ control }: SpeciesFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'species' });
  const species = field.value;
  const speciesName = species && getSpeciesName(species);
  // The text is kept outside the sheet, so closing the sheet does not lose it.
  const [searchText, setSearchText] = useState(speciesName ?? '');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSpecies(taxon: Taxon): void {
    Keyboard.dismiss();
    setIsSheetOpen(false);
    field.onChange(taxon);
  }

  return (
    <>
      <PickerField
        label="Species"
        text={speciesName}
        placeholder="What did you see?"
        icon="magnify"
        hint={species ? formatSpeciesSubtitle(species) : undefined}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet visible={isSheetOpen} title="What did you see?" onDismiss={() => setIsSheetOpen(false)}>
        <SpeciesSearch initialText={searchText} onChangeText={setSearchText} onSelect={selectSpecies} />
      </Sheet>
    </>
  );
}
