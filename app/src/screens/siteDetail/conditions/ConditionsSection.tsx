import type { Site } from '@reefcall/core/sites/site';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/ui/AppText';
import { EmptyState } from '../../../components/ui/EmptyState';
import { formatAge } from '../../../format/text';
import { useForecast, useTides } from '../../../hooks/useConditions';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecentVisibility } from '../../../hooks/useReviews';
import { Section } from '../../../components/ui/Section';
import { DayStrip } from './DayStrip';
import { ForecastReadings } from './ForecastReadings';
import { ForecastUnavailableCard } from './ForecastUnavailableCard';
import { SunAndMoonCard } from './SunAndMoonCard';
import { TideCard } from './TideCard';
import { useTimeSelection } from './useTimeSelection';
import { VisibilityTile } from './VisibilityTile';

interface ConditionsSectionProps {
  site: Site;
}

/** The forecast, visibility, tide and daylight. Each has its own source, so one failure leaves the others. */
export function ConditionsSection({ site }: ConditionsSectionProps): ReactElement {
  const { formatTime } = useFormatters();
  const currentTime = useCurrentTime();
  const selection = useTimeSelection(site.timeZone, currentTime);
  const tides = useTides(site);
  const visibilityTile = <VisibilityTile visibility={useRecentVisibility(site.id)} />;
  const { data: forecast, status, refetch } = useForecast(site, currentTime);

  return (
    <Section title="Conditions" detail={forecast && `Updated ${formatAge(forecast.fetchedAt, currentTime)}`}>
      <DayStrip forecast={forecast} selection={selection} currentTime={currentTime} />
      {forecast || status === 'loading' ? (
        <ForecastReadings forecast={forecast} selection={selection} visibilityTile={visibilityTile} />
      ) : (
        <>
          <ForecastUnavailableCard onRetry={refetch} />
          {visibilityTile}
        </>
      )}
      {tides.data && <TideCard tides={tides.data} selection={selection} />}
      {tides.status === 'error' && (
        <EmptyState
          compact
          icon="waves"
          accent="neutral"
          title="Tides didn’t load"
          action={{ label: 'Retry', onPress: () => void tides.refetch() }}
        />
      )}
      <SunAndMoonCard site={site} day={selection.day} />
      <AppText variant="secondary">
        Times are local to the site, where it is {formatTime(currentTime, site.timeZone)}. A forecast is only
        a guide: judge the conditions when you get there.
      </AppText>
    </Section>
  );
}
