export const MAX_TIDE_STATION_DISTANCE_KM = 25;

export interface TideLevel {
  time: number;
  /** The height above the station's chart datum. */
  heightM: number;
}

export interface TideExtreme extends TideLevel {
  kind: 'high' | 'low';
}

/** The tide at the station nearest to a site, for today and the next five days at the site. */
export interface TidePrediction {
  station: { name: string; distanceKm: number; attribution: string };
  levels: TideLevel[];
  extremes: TideExtreme[];
}

export interface TideState extends TideLevel {
  isRising: boolean;
}

/** Interpolates `levels` at `time`. Returns null when `time` is outside them. */
export function getTideState(levels: TideLevel[], time: number): TideState | null {
  const nextIndex = levels.findIndex((level) => level.time > time);
  const previous = levels[nextIndex - 1];
  const next = levels[nextIndex];
  if (previous === undefined || next === undefined) return null;

  const riseM = next.heightM - previous.heightM;
  const progress = (time - previous.time) / (next.time - previous.time);
  return { time, heightM: previous.heightM + riseM * progress, isRising: riseM > 0 };
}
