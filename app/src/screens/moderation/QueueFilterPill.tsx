import { upperFirst } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { CheckRow } from '../../components/ui/CheckRow';
import { FilterPill } from '../../components/ui/FilterPill';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';

interface QueueFilterPillProps<Value extends string> {
  title: string;
  /** The label of the null value, which matches everything. */
  allLabel: string;
  labels: Record<Value, string>;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function QueueFilterPill<Value extends string>({
  title,
  allLabel,
  labels,
  value,
  onChange,
}: QueueFilterPillProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const options = [null, ...(Object.keys(labels) as Value[])];
  const getLabel = (option: Value | null): string =>
    option === null ? allLabel : upperFirst(labels[option]);

  function selectOption(option: Value | null): void {
    onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <FilterPill label={getLabel(value)} selected={value !== null} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} onDismiss={() => setIsOpen(false)} title={title}>
        <RowGroup variant="plain">
          {options.map((option) => (
            <CheckRow
              key={getLabel(option)}
              type="radio"
              title={getLabel(option)}
              checked={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
