import { nearest, type Station } from '@neaps/tide-database';
import { createTidePredictor } from '@neaps/tide-predictor';
import { FORECAST_DAY_COUNT, getForecastDay } from '@reefcall/core/conditions/forecastDays';
import {
  MAX_TIDE_STATION_DISTANCE_KM,
  type TideLevel,
  type TidePrediction,
} from '@reefcall/core/conditions/tides';
import type { Site } from '@reefcall/core/sites/site';
import { round } from 'es-toolkit';

const LEVEL_INTERVAL_SECONDS = 30 * 60;

/** Returns the height of mean sea level above the chart datum, or null when `station` lacks either datum. */
function getDatumOffsetM({ datums, chart_datum: chartDatumName }: Station): number | null {
  const chartDatumM = chartDatumName === undefined ? undefined : datums[chartDatumName];
  return datums.MSL === undefined || chartDatumM === undefined ? null : datums.MSL - chartDatumM;
}

function isUsableStation(station: Station): boolean {
  return (
    station.kind === 'tide' &&
    station.license.commercial_use &&
    station.harmonic_constituents.length > 0 &&
    getDatumOffsetM(station) !== null
  );
}

function convertToTideLevel({ time, level }: { time: Date; level: number }): TideLevel {
  return { time: time.getTime(), heightM: round(level, 3) };
}

/** Returns the tide at the nearest usable station, or null when none is in range of `site`. */
export function predictTides(
  site: Pick<Site, 'lat' | 'lng' | 'timeZone'>,
  currentTime: number,
): TidePrediction | null {
  const { lat, lng, timeZone } = site;
  const match = nearest({ lat, lng, maxDistance: MAX_TIDE_STATION_DISTANCE_KM, filter: isUsableStation });
  if (match === null) return null;

  const [station, distanceKm] = match;
  const predictor = createTidePredictor(station.harmonic_constituents, {
    offset: getDatumOffsetM(station) ?? 0,
  });
  const span = {
    start: new Date(getForecastDay(currentTime, timeZone).startTime),
    end: new Date(getForecastDay(currentTime, timeZone, FORECAST_DAY_COUNT - 1).endTime),
    // A subordinate station has its reference station's constituents, corrected by these offsets.
    offsets: station.offsets,
  };
  return {
    station: { name: station.name, distanceKm, attribution: station.attribution },
    levels: predictor
      .getTimelinePrediction({ ...span, timeFidelity: LEVEL_INTERVAL_SECONDS })
      .map(convertToTideLevel),
    extremes: predictor
      .getExtremesPrediction(span)
      .map((extreme) => ({ ...convertToTideLevel(extreme), kind: extreme.high ? 'high' : 'low' })),
  };
}
