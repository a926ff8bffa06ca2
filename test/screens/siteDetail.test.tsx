import { getForecastDays } from '@reefcall/core/conditions/forecastDays';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { failRequests } from '../support/device/network';
import { renderApp } from '../support/renderApp';
import {
  seedBeacon,
  seedEvent,
  seedReview,
  seedSighting,
  seedSite,
  seedUser,
} from '../support/seedDocuments';
import { getTestFirestore } from '../support/testFirebase';

const UNAVAILABLE_TEXT = 'Conditions unavailable – retry';
const MONTEREY = { lat: 36.61, lng: -121.89, timeZone: 'America/Los_Angeles' };
/** It differs from the phone's and has no clock changes. */
const FORECAST_TIME_ZONE = 'Asia/Riyadh';
const READING = { waterTempC: 24, currentSpeedKn: 0.8, currentDirDeg: 45, windSpeedKn: 11, windDirDeg: 315 };
const getRealTime = Date.now;

afterEach(() => {
  Date.now = getRealTime;
});

function setDeviceClock(time: number) {
  const offsetMs = time - getRealTime();
  Date.now = () => getRealTime() + offsetMs;
}

function getSiteUrl(site) {
  return `reefcall://site/${site.id}`;
}

function openSite(site, user?) {
  return renderApp({ url: getSiteUrl(site), user });
}

/** Fills the server's cache. On each day the wave height in decimetres equals the hour at the site. */
async function seedSiteWithForecast() {
  const site = await seedSite({ timeZone: FORECAST_TIME_ZONE });
  const days = getForecastDays(Date.now(), site.timeZone);
  const forecast = {
    siteId: site.id,
    fetchedAt: Date.now() - 12 * MINUTE_MS,
    hours: days.flatMap(({ startTime }) =>
      range(24).map((hour) => ({ ...READING, time: startTime + hour * HOUR_MS, waveHeightM: hour / 10 })),
    ),
    daily: days
      .slice(1)
      .map(({ startTime }) => ({ ...READING, time: startTime, waveHeightM: 2.3, windSpeedKn: 19 })),
  };
  const expiresAt = new Date(Date.now() + HOUR_MS);
  await getTestFirestore().doc(`conditionsCache/${site.id}_${site.geohash}`).set({ forecast, expiresAt });
  return site;
}

async function selectTomorrow() {
  const weekday = new Date(Date.now() + DAY_MS).toLocaleDateString('en-GB', {
    weekday: 'short',
    timeZone: FORECAST_TIME_ZONE,
  });
  await screen.findByText('Now');
  fireEvent.press(screen.getByText(weekday));
}

function adjustChart(label: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

function waitForQueries() {
  return waitFor(() =>
    expect(screen.UNSAFE_getByType(QueryClientProvider).props.client.isFetching()).toBe(0),
  );
}

describe('forecast', () => {
  it('shows the current readings, their directions and their age', async () => {
    await openSite(await seedSiteWithForecast());

    expect(await screen.findByLabelText('Water: 24 °C, At the surface')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current: 0.8 kn, Towards NE')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wind: 11 kn, From NW')).toBeOnTheScreen();
    expect(screen.getByText('Updated 12 min ago')).toBeOnTheScreen();
  });

  it('shows the peaks of a later day', async () => {
    await openSite(await seedSiteWithForecast());

    await selectTomorrow();

    expect(screen.getByLabelText('Max wind: 19 kn, From NW')).toBeOnTheScreen();
    expect(screen.getByText('Up to 2.3 m')).toBeOnTheScreen();
  });

  it("scrubs through the hours in the site's time zone", async () => {
    await openSite(await seedSiteWithForecast());
    await selectTomorrow();

    range(5).forEach(() => adjustChart('Waves by hour', 'increment'));

    expect(screen.getByText('0.4 m at 04:00')).toBeOnTheScreen();
  });

  it('does not label an earlier hour of today "Now"', async () => {
    const site = await seedSiteWithForecast();
    setDeviceClock(getForecastDays(Date.now(), site.timeZone)[1].startTime + 10.5 * HOUR_MS);
    await openSite(site);
    await screen.findByText('Now');

    adjustChart('Waves by hour', 'decrement');

    expect(screen.getByText('0.9 m at 09:00')).toBeOnTheScreen();
    expect(screen.queryByText('Now')).toBeNull();
  });

  it('charts the reading that the user presses', async () => {
    await openSite(await seedSiteWithForecast());

    fireEvent.press(await screen.findByLabelText(/^Wind: /));

    expect(screen.getByLabelText('Wind by hour')).toHaveAccessibilityValue({ text: /^11 kn at / });
  });

  it('keeps visibility, daylight and tides when the forecast fails', async () => {
    const site = await seedSite(MONTEREY);
    await seedReview({ siteId: site.id, visibilityM: 12 });
    failRequests(/getConditions/);

    await openSite(site);

    expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Visibility: 12 m/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Tide by hour')).toBeOnTheScreen();
    expect(screen.getByText('Sunrise')).toBeOnTheScreen();
  });
});

describe('cached forecast', () => {
  async function reopenOffline(site, time: number) {
    const app = await openSite(site);
    await screen.findByText('Now');
    setDeviceClock(time);
    await app.restartApp({ url: getSiteUrl(site), isOffline: true });
  }

  it('shows the current hour and the age of the forecast offline', async () => {
    const site = await seedSiteWithForecast();

    await reopenOffline(site, getForecastDays(Date.now(), site.timeZone)[3].startTime + 7.5 * HOUR_MS);

    expect(await screen.findByText(/^Updated [23] days ago$/)).toBeOnTheScreen();
    expect(screen.getByText('0.7 m at 07:00')).toBeOnTheScreen();
  });

  it('is unavailable once its last hour has passed', async () => {
    await reopenOffline(await seedSiteWithForecast(), Date.now() + 7 * DAY_MS);

    await screen.findByText('Sunrise');
    await waitFor(() => expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen());
    expect(screen.queryByText('Now')).toBeNull();
  });
});

describe('visibility', () => {
  it('averages only visible reviews of the last 30 days that state a visibility', async () => {
    const site = await seedSite();
    const reviews = [
      { visibilityM: 0 },
      { visibilityM: 30, diveDate: Date.now() - 29 * DAY_MS },
      { visibilityM: 90, diveDate: Date.now() - 31 * DAY_MS },
      { visibilityM: 90, hidden: true },
      { visibilityM: null },
    ];
    await Promise.all(reviews.map((review) => seedReview({ siteId: site.id, ...review })));

    await openSite(site);

    expect(await screen.findByLabelText('Visibility: 15 m, 2 dives, last 30 days')).toBeOnTheScreen();
  });

  it('shows no number when there is no report', async () => {
    await openSite(await seedSite());

    expect(await screen.findByLabelText('Visibility: No recent reports')).toBeOnTheScreen();
  });
});

describe('tide and daylight', () => {
  it("shows the station's name, distance and attribution", async () => {
    await openSite(await seedSite(MONTEREY));

    expect(await screen.findByText(/Monterey station, 0\.2 km from this site/)).toBeOnTheScreen();
    expect(screen.getByText(/^Neaps tide database/)).toBeOnTheScreen();
  });

  it('shows no tide for a site with no station', async () => {
    await openSite(await seedSite({ lat: 28, lng: 34.47 }));
    await screen.findByText('Now');

    await waitForQueries();

    expect(screen.queryByText(/^Tide/)).toBeNull();
  });

  it('shows polar night instead of a sunrise', async () => {
    const site = await seedSite({ lat: 78.22, lng: 15.63, timeZone: 'Arctic/Longyearbyen' });
    setDeviceClock(Date.parse('2025-12-21T12:00Z'));

    await openSite(site);

    expect(await screen.findByText('Polar night')).toBeOnTheScreen();
    expect(screen.queryByText('Sunrise')).toBeNull();
  });
});

describe('site', () => {
  it('shows "Not recorded" for a missing depth, level and entry', async () => {
    await openSite(await seedSite({ maxDepthM: null, difficulty: null, entry: null }));

    expect(await screen.findAllByText('Not recorded')).toHaveLength(3);
  });

  it('shows the attribution of an imported site', async () => {
    await openSite(await seedSite({ attribution: 'Open Reef Survey' }));

    expect(await screen.findByText('Source: Open Reef Survey')).toBeOnTheScreen();
  });

  it('names the creator of a community site', async () => {
    const creator = await seedUser({ displayName: 'Amira' });

    await openSite(await seedSite({ createdBy: creator.id }));

    expect(await screen.findByText('Added by Amira')).toBeOnTheScreen();
  });

  it('offers Report on a community site', async () => {
    await openSite(await seedSite({ createdBy: 'creator' }));

    fireEvent.press(await screen.findByLabelText('More options'));

    expect(await screen.findByLabelText('Report site')).toBeOnTheScreen();
  });

  it('offers no Report on a seeded site', async () => {
    await openSite(await seedSite());

    await screen.findByLabelText('Share');
    expect(screen.queryByLabelText('More options')).toBeNull();
  });

  it('shows a hidden site to its creator as removed, with no actions', async () => {
    const creator = await seedUser();

    await openSite(await seedSite({ createdBy: creator.id, hidden: true }), creator);

    expect(await screen.findByText('Removed by a moderator')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Drop Beacon here')).toBeNull();
  });

  it("lists the site's recent sightings", async () => {
    const site = await seedSite();
    await seedSighting({ siteId: site.id, commonName: 'Dugong' });

    await openSite(site);

    expect(await screen.findByText('Dugong')).toBeOnTheScreen();
  });

  it('lists nearby events', async () => {
    await seedEvent({ title: 'Night dive' });

    await openSite(await seedSite());

    expect(await screen.findByText('Night dive')).toBeOnTheScreen();
  });

  it('opens the Map tab from the location map', async () => {
    await openSite(await seedSite());

    fireEvent.press(await screen.findByLabelText('Show on the map'));

    expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  it.each([
    ['Drop Beacon here', 'drop a Beacon'],
    ['Review', 'review this site'],
    ['Log sighting', 'log a sighting'],
  ])('opens sign-in when a guest presses %s', async (label, reason) => {
    await openSite(await seedSite());

    fireEvent.press(await screen.findByLabelText(label));

    expect(await screen.findByText(`Sign in to ${reason}`)).toBeOnTheScreen();
  });
});

describe('Beacons', () => {
  it('lists only the active Beacons at the site', async () => {
    const [site, amira, jonas] = await Promise.all([
      seedSite(),
      seedUser({ displayName: 'Amira' }),
      seedUser({ displayName: 'Jonas' }),
    ]);
    await seedBeacon({ userId: amira.id, siteId: site.id });
    await seedBeacon({ userId: jonas.id, siteId: site.id, expiresAt: Date.now() - MINUTE_MS });
    await seedBeacon({ userId: jonas.id, siteId: null });

    await openSite(site);

    expect(await screen.findByText(/^Amira is diving/)).toBeOnTheScreen();
    expect(screen.getAllByText('Live')).toHaveLength(1);
  });
});
