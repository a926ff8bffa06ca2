import type { Moon } from '@reefcall/core/conditions/daylight';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { COLORS } from '../../../theme/colors';

interface MoonDiscProps {
  moon: Moon;
  /** The observer's latitude. The lit side is mirrored in the southern hemisphere. */
  lat: number;
}

export const MOON_DISC_SIZE = 40;

export function MoonDisc({ moon, lat }: MoonDiscProps): ReactElement {
  const isLitOnRight = lat >= 0 ? moon.isWaxing : !moon.isWaxing;
  const isGibbous = moon.illuminatedFraction > 0.5;
  // The lit area of a unit disc lies between half of its edge and the terminator, which is half of an ellipse.
  const edgeArc = `A 1 1 0 0 ${Number(isLitOnRight)} 0 1`;
  const terminatorRadius = Math.abs(2 * moon.illuminatedFraction - 1);
  const terminatorArc = `A ${terminatorRadius} 1 0 0 ${Number(isGibbous === isLitOnRight)} 0 -1`;

  // The night sky is dark in both appearances.
  return (
    <Svg width={MOON_DISC_SIZE} height={MOON_DISC_SIZE} viewBox="-1.1 -1.1 2.2 2.2">
      <Circle r={1.1} fill={COLORS.dark.outlineVariant} />
      <Path d={`M 0 -1 ${edgeArc} ${terminatorArc}`} fill={COLORS.dark.onSurface} />
    </Svg>
  );
}
