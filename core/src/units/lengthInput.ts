import { round } from 'es-toolkit';
import { z } from 'zod';

import type { Range } from '../limits';
import { parseDecimal } from '../text/parseDecimal';
import { convertFromMetres, convertToMetres, LENGTH_UNITS, type UnitSystem } from './units';

interface LengthInputOptions {
  /** The noun in the error message, such as "depth". */
  quantityName: string;
  rangeM: Range;
  units: UnitSystem;
}

function getRangeMessage({ quantityName, rangeM, units }: LengthInputOptions): string {
  const min = Math.ceil(convertFromMetres(rangeM.min, units));
  const max = Math.floor(convertFromMetres(rangeM.max, units));
  return `Enter a ${quantityName} from ${min} to ${max} ${LENGTH_UNITS[units]}`;
}

/** Returns a schema that parses text in the user's units to metres, and empty text to null. */
export function createOptionalLengthSchema(options: LengthInputOptions): z.ZodType<number | null, string> {
  const message = getRangeMessage(options);
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : convertToMetres(parseDecimal(text) ?? NaN, options.units)))
    .pipe(z.number(message).min(options.rangeM.min, message).max(options.rangeM.max, message).nullable());
}

/** Returns a schema that parses required text in the user's units to metres. */
export function createLengthSchema(options: LengthInputOptions): z.ZodType<number, string> {
  return createOptionalLengthSchema(options).pipe(z.number(getRangeMessage(options)));
}

/** Returns the initial text of a length field. */
export function formatLengthInput(metres: number | null, units: UnitSystem): string {
  return metres === null ? '' : String(round(convertFromMetres(metres, units), units === 'metric' ? 2 : 1));
}
