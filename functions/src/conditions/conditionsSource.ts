import type { Forecast } from '@reefcall/core/conditions/forecast';
import type { ForecastDay } from '@reefcall/core/conditions/forecastDays';
import type { Position } from '@reefcall/core/geo/position';

export interface ForecastRequest {
  position: Position;
  /** Today and the next five days at `position`. */
  days: ForecastDay[];
  /** Aborts when the request times out. */
  signal: AbortSignal;
}

/** A marine forecast provider. */
export interface ConditionsSource {
  /** Resolves to every hour of `request.days`, and the peaks of each day after the first. */
  fetchForecast(request: ForecastRequest): Promise<Pick<Forecast, 'hours' | 'daily'>>;
}
