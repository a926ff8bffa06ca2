import type { ForecastDay } from '@reefcall/core/conditions/forecastDays';
import type { TideLevel } from '@reefcall/core/conditions/tides';
import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useAppTheme } from '../../../theme/useAppTheme';

interface TideCurveProps {
  /** The levels of all days. They share one scale, so neap tides look smaller than spring tides. */
  levels: TideLevel[];
  day: ForecastDay;
  selectedLevel: TideLevel | null;
  width: number;
}

const HEIGHT = 76;
const MARKER_RADIUS = 6;

export function TideCurve({ levels, day, selectedLevel, width }: TideCurveProps): ReactElement {
  const { colors, accents } = useAppTheme();
  const heightsM = levels.map(({ heightM }) => heightM);
  const maxHeightM = Math.max(...heightsM);
  const rangeM = maxHeightM - Math.min(...heightsM) || 1;

  function getPoint({ time, heightM }: TideLevel): { x: number; y: number } {
    return {
      x: ((time - day.startTime) / (day.endTime - day.startTime)) * width,
      y: MARKER_RADIUS + ((maxHeightM - heightM) / rangeM) * (HEIGHT - 2 * MARKER_RADIUS),
    };
  }

  const points = levels.filter(({ time }) => day.startTime <= time && time <= day.endTime).map(getPoint);
  const curve = `M ${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' L ')}`;
  const marker = selectedLevel && getPoint(selectedLevel);

  return (
    <Svg width={width} height={HEIGHT}>
      <Path d={`${curve} V ${HEIGHT} H 0 Z`} fill={accents.primary.tint} />
      <Path d={curve} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
      {marker && (
        <>
          <Line
            x1={marker.x}
            y1={marker.y}
            x2={marker.x}
            y2={HEIGHT}
            stroke={colors.primary}
            strokeDasharray="2 3"
          />
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={MARKER_RADIUS}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}
