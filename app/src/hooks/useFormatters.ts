import { createContext, useContext } from 'react';

import type { DateFormatters } from '../format/dateFormatters';
import type { UnitFormatters } from '../format/unitFormatters';

export type Formatters = DateFormatters & UnitFormatters;

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns formatters for the phone's locale and clock and the user's units. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (formatters === null) throw new Error('useFormatters requires a PreferencesProvider ancestor');
  return formatters;
}
