import { DATE_PRESETS, getPresetDateRange } from '@reefcall/core/events/datePresets';
import type { DateRange } from '@reefcall/core/events/eventFilters';
import { getCalendarDate } from '@reefcall/core/time/calendarDate';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldGroup } from '../../../components/form/FieldGroup';
import { FormDateTimeField } from '../../../components/form/FormDateTimeField';
import { Button } from '../../../components/ui/Button';
import { FilterPill } from '../../../components/ui/FilterPill';
import { PillGroup } from '../../../components/ui/PillGroup';
import { Sheet } from '../../../components/ui/Sheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useToday } from '../../../hooks/useToday';
import type { DateFilter } from '../../../stores/eventFiltersStore';
import { SPACING } from '../../../theme/spacing';
import { formatDateFilter, resolveDateFilter } from './dateFilter';

interface DateFilterSheetProps {
  visible: boolean;
  value: DateFilter;
  onChange: (value: DateFilter) => void;
  onDismiss: () => void;
}

interface CustomRangeFormProps {
  value: DateFilter;
  onSubmit: (range: DateRange) => void;
}

/** Its form values are midnight UTC of each date. */
function CustomRangeForm({ value, onSubmit }: CustomRangeFormProps): ReactElement {
  const { formatDate } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const today = useToday();
  const initialRange = resolveDateFilter(value, today) ?? getPresetDateRange('next_week', today);
  const { control, getValues, setValue } = useForm({
    defaultValues: { first: Date.parse(initialRange.firstDate), last: Date.parse(initialRange.lastDate) },
  });
  const fieldProps = {
    control,
    mode: 'date',
    timeZone: 'UTC',
    min: Date.parse(today),
    style: !isNarrow && styles.rowField,
    formatValue: (time: number) => formatDate(time, 'withYear', 'UTC'),
  } as const;

  function handleFirstChange(first: number, previousFirst: number): void {
    const last = getValues('last');
    if (first > last) setValue('last', last + first - previousFirst);
  }

  function handleLastChange(last: number): void {
    if (last < getValues('first')) setValue('first', last);
  }

  function submitRange(): void {
    const { first, last } = getValues();
    onSubmit({ firstDate: getCalendarDate(first, 'UTC'), lastDate: getCalendarDate(last, 'UTC') });
  }

  return (
    <>
      <FieldGroup label="Or choose dates">
        <View style={[styles.fields, !isNarrow && styles.row]}>
          <FormDateTimeField {...fieldProps} name="first" label="From" onChange={handleFirstChange} />
          <FormDateTimeField {...fieldProps} name="last" label="To" onChange={handleLastChange} />
        </View>
      </FieldGroup>
      <Button label="Show these dates" onPress={submitRange} />
    </>
  );
}

export function DateFilterSheet({ visible, value, onChange, onDismiss }: DateFilterSheetProps): ReactElement {
  const formatters = useFormatters();

  function selectFilter(filter: DateFilter): void {
    onChange(filter);
    onDismiss();
  }

  return (
    <Sheet visible={visible} onDismiss={onDismiss} title="When">
      <PillGroup>
        {[null, ...DATE_PRESETS].map((preset) => (
          <FilterPill
            key={String(preset)}
            label={formatDateFilter(preset, formatters)}
            selected={value === preset}
            onPress={() => selectFilter(preset)}
          />
        ))}
      </PillGroup>
      <CustomRangeForm value={value} onSubmit={selectFilter} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  rowField: { flex: 1 },
});
