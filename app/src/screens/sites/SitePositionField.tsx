import { formatPosition } from '@reefcall/core/geo/coordinateText';
import type { Position } from '@reefcall/core/geo/position';
import { coordinatesSchema, type SiteFormValues } from '@reefcall/core/sites/siteForm';
import type { SiteFields } from '@reefcall/core/sites/siteSchemas';
import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '../../components/form/FormTextField';
import { PositionPicker } from '../../components/map/PositionPicker';
import { useMapStore } from '../../stores/mapStore';
import { SPACING } from '../../theme/spacing';
import { CoordinatesPill } from './CoordinatesPill';
import { DuplicateSiteWarning } from './DuplicateSiteWarning';

interface SitePositionFieldProps {
  control: Control<SiteFormValues, unknown, SiteFields>;
  initialPosition: Position;
  editedSiteId?: string;
}

const SITE_ZOOM = 12;

/** The pin and the coordinates text, which are two views of one form value. */
export function SitePositionField({
  control,
  initialPosition,
  editedSiteId,
}: SitePositionFieldProps): ReactElement {
  const { field } = useController({ control, name: 'coordinates' });
  const [isTextFieldVisible, setIsTextFieldVisible] = useState(false);
  // A new site opens at the scale of the Map tab, where the user chose its position.
  const initialZoom = useMapStore(({ camera }) => (editedSiteId ? SITE_ZOOM : camera.zoom));

  // While the text is incomplete, the pin stays at the last valid position.
  const [pinPosition, setPinPosition] = useState(initialPosition);
  const parsedPosition = coordinatesSchema.safeParse(field.value).data;
  if (parsedPosition && !isEqual(parsedPosition, pinPosition)) setPinPosition(parsedPosition);

  return (
    <View style={styles.field}>
      <View>
        <PositionPicker
          initialZoom={initialZoom}
          position={pinPosition}
          onChange={(position) => field.onChange(formatPosition(position))}
        />
        <View pointerEvents="box-none" style={styles.overlay}>
          <CoordinatesPill position={pinPosition} onPress={() => setIsTextFieldVisible(true)} />
        </View>
      </View>
      {isTextFieldVisible && (
        <FormTextField
          control={control}
          name="coordinates"
          label="Coordinates"
          hint="Decimal, or GPS style: N27 57.672 E34 26.406"
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
        />
      )}
      <DuplicateSiteWarning position={pinPosition} editedSiteId={editedSiteId} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  // At the top, because the map's logo and attribution must stay uncovered at the bottom.
  overlay: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
  },
});
