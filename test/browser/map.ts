import type { Page } from '@playwright/test';
import type { PinProperties } from '@reefcall/core/map/pinFeatures';
import type { Point } from 'geojson';
import type { Map as MapLibreMap } from 'maplibre-gl';

type MapElement = HTMLElement & { map: MapLibreMap };

const MAP_SELECTOR = '[aria-label="Dive map"]';

export function getSearchField(page: Page) {
  return page.getByPlaceholder(/^Search places/);
}

/** Waits until the Map tab's camera has stopped and its sources are drawn. */
export async function waitForMapIdle(page: Page) {
  await page.waitForFunction((selector) => {
    const map = document.querySelector<MapElement>(selector)?.map;
    return map?.getSource('site') && map.loaded() && !map.isMoving();
  }, MAP_SELECTOR);
}

/** Returns the site pins and clusters that are drawn, with their positions on the page. */
export function getRenderedSitePins(page: Page) {
  return page.locator(MAP_SELECTOR).evaluate(({ map }: MapElement) =>
    map.queryRenderedFeatures({ layers: ['site-pin', 'site-cluster'] }).map(({ geometry, properties }) => {
      const { x, y } = map.project((geometry as Point).coordinates as [number, number]);
      return { ...(properties as PinProperties), x, y };
    }),
  );
}
