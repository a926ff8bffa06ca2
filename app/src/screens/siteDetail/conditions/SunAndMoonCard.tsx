import { getDaylight, getMoon, type MoonPhase } from '@reefcall/core/conditions/daylight';
import type { ForecastDay } from '@reefcall/core/conditions/forecastDays';
import type { Site } from '@reefcall/core/sites/site';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import type { IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { joinDetails } from '../../../format/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/spacing';
import { MOON_DISC_SIZE, MoonDisc } from './MoonDisc';

interface SunAndMoonCardProps {
  site: Site;
  day: ForecastDay;
}

interface SkyFactProps {
  leading: ReactElement;
  label: string;
  text: string;
}

const MOON_PHASE_LABELS: Record<MoonPhase, string> = {
  new: 'New moon',
  waxing_crescent: 'Waxing crescent',
  first_quarter: 'First quarter',
  waxing_gibbous: 'Waxing gibbous',
  full: 'Full moon',
  waning_gibbous: 'Waning gibbous',
  last_quarter: 'Last quarter',
  waning_crescent: 'Waning crescent',
};

function SkyFact({ leading, label, text }: SkyFactProps): ReactElement {
  return (
    <View accessible style={styles.fact}>
      {leading}
      <View style={styles.factText}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="rowTitle">{text}</AppText>
      </View>
    </View>
  );
}

function renderSunFact(icon: IconName, label: string, text: string): ReactElement {
  return (
    <SkyFact
      leading={<IconTile icon={icon} accent="warning" size={MOON_DISC_SIZE} />}
      label={label}
      text={text}
    />
  );
}

export const SunAndMoonCard = memo(function SunAndMoonCard({ site, day }: SunAndMoonCardProps): ReactElement {
  const { formatTime } = useFormatters();
  const { sunriseTime, sunsetTime, isPolarNight } = getDaylight(site, day);
  const isMidnightSun = sunriseTime === null && sunsetTime === null && !isPolarNight;
  const moon = getMoon(day);
  const illuminatedPercent = Math.round(moon.illuminatedFraction * 100);

  return (
    <Card style={styles.card}>
      <View style={styles.sun}>
        {sunriseTime !== null &&
          renderSunFact('weather-sunset-up', 'Sunrise', formatTime(sunriseTime, site.timeZone))}
        {sunsetTime !== null &&
          renderSunFact('weather-sunset-down', 'Sunset', formatTime(sunsetTime, site.timeZone))}
        {isPolarNight && renderSunFact('weather-night', 'Polar night', 'The sun stays below the horizon')}
        {isMidnightSun && renderSunFact('weather-sunny', 'Midnight sun', 'The sun stays above the horizon')}
      </View>
      <Divider />
      <SkyFact
        leading={<MoonDisc moon={moon} lat={site.lat} />}
        label="Moon"
        text={joinDetails([
          MOON_PHASE_LABELS[moon.phase],
          illuminatedPercent > 0 && `${illuminatedPercent}% lit`,
        ])}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  sun: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fact: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 10 },
  factText: { flexShrink: 1, gap: 1 },
});
