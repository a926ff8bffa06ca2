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
