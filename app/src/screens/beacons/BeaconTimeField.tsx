import { BEACON_DURATION_MS } from '@reefcall/core/beacons/beacon';
import type { LocationChoice } from '@reefcall/core/geo/locationChoice';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormDateTimeField } from '../../components/form/FormDateTimeField';
import { FilterPill } from '../../components/ui/FilterPill';
import { HorizontalScroll } from '../../components/ui/HorizontalScroll';
import { formatPlannedTime, formatTimeZoneNote } from '../../format/beaconText';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useSite } from '../../hooks/useSites';
import { SPACING } from '../../theme/spacing';
import { getSuggestedTimes, type BeaconFormValues } from './beaconForm';

interface BeaconTimeFieldProps {
  control: Control<BeaconFormValues>;
}

/** One tap picks a whole hour, and the picker any other time. Times are in the chosen site's time zone. */
export function BeaconTimeField({ control }: BeaconTimeFieldProps): ReactElement {
  const formatters = useFormatters();
  const currentTime = useCurrentTime();
  const { field } = useController({ control, name: 'plannedAt' });
  const location: LocationChoice | undefined = useWatch({ control, name: 'location' });
  const timeZone = useSite(location?.site?.id).data?.timeZone;

  function formatValue(plannedAt: number): string {
    return upperFirst(formatPlannedTime(formatters, { plannedAt, timeZone }, currentTime));
  }

  return (
    <View style={styles.field}>
      <FormDateTimeField
        control={control}
        name="plannedAt"
        label="Planned time"
        hint={formatTimeZoneNote(formatters, { plannedAt: field.value, timeZone })}
        mode="datetime"
        timeZone={timeZone}
        min={currentTime}
        max={currentTime + BEACON_DURATION_MS}
        formatValue={formatValue}
      />
      <HorizontalScroll>
        {getSuggestedTimes(currentTime, formatters.deviceTimeZone).map((time) => (
          <FilterPill
            key={time}
            label={formatters.formatTime(time, timeZone)}
            accessibilityLabel={formatValue(time)}
            selected={time === field.value}
            onPress={() => field.onChange(time)}
          />
        ))}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
