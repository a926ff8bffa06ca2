import type { ColorToken } from './colors';
import type { Accent } from './themes';

/** Returns the colour token of text and icons in `accent`. */
export function getAccentToken(accent: Accent): ColorToken {
  return accent === 'neutral' ? 'onSurfaceVariant' : accent;
}
