import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type RowContentProps } from './ListRow';

interface CheckRowProps extends RowContentProps {
  checked: boolean;
  onPress: () => void;
  /** Use `radio` where exactly one row of a list is checked. */
  type?: 'checkbox' | 'radio';
}

const CHECKED_ICONS = { checkbox: 'checkbox-marked', radio: 'radiobox-marked' } as const;
const UNCHECKED_ICONS = { checkbox: 'checkbox-blank-outline', radio: 'radiobox-blank' } as const;

export function CheckRow({ checked, type = 'checkbox', ...rowProps }: CheckRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      numberOfLines={0}
      accessibilityRole={type}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      aria-checked={checked}
      trailing={
        checked ? (
          <Icon name={CHECKED_ICONS[type]} size={24} color="primary" />
        ) : (
          <Icon name={UNCHECKED_ICONS[type]} size={24} color="outline" />
        )
      }
    />
  );
}
