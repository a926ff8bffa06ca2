import { partition, range, sumBy } from 'es-toolkit';

import { RADIANS_PER_DEGREE } from './bounds';
import { mergeClusters } from './cluster';
import { createClusterPin, MAX_PIN_COUNT, type Pin, PIN_DIAMETER } from './pins';
import { getPointDistance, type MapPoint, projectPosition, unprojectPoint } from './projection';

// Lengths in this module are in points on the screen.

interface ProjectedPin {
  pin: Pin;
  point: MapPoint;
}

const CLUSTER_RADIUS = 48;
const SITE_CLUSTER_DIAMETER = 46;
const MAX_OFFSET = 48;
/** The offsets that a Beacon or an event may be drawn at, the shortest first. */
const CANDIDATE_OFFSETS: MapPoint[] = [0, 12, 24, 34, 40, MAX_OFFSET].flatMap((length) =>
  range(-150, 210, 30).map((degrees) => ({
    x: length * Math.cos(degrees * RADIANS_PER_DEGREE),
    y: length * Math.sin(degrees * RADIANS_PER_DEGREE),
  })),
);

/** Merges pins of one kind until no two of them are within `radius`. */
function clusterPins(pins: Pin[], zoom: number, radius: number): Pin[] {
  const groups: (ProjectedPin & { members: Pin[] })[] = [];
  for (const pin of pins) {
    const point = projectPosition(pin, zoom);
    const nearbyGroup = groups.find(
      (group) => group.pin.kind === pin.kind && getPointDistance(group.point, point) < radius,
    );
    if (nearbyGroup) nearbyGroup.members.push(pin);
    else groups.push({ pin, point, members: [pin] });
  }
  if (groups.length === pins.length) return pins;
  const mergedPins = groups.map(({ pin, members }) =>
    members.length === 1 ? pin : createClusterPin(pin.kind, mergeClusters(members)),
  );
  return clusterPins(mergedPins, zoom, radius);
}

/** Returns how deeply a pin at `point` would overlap `other`. */
function getOverlap(point: MapPoint, other: ProjectedPin): number {
  const otherDiameter =
    other.pin.kind === 'site' && other.pin.count > 1 ? SITE_CLUSTER_DIAMETER : PIN_DIAMETER;
  return Math.max((PIN_DIAMETER + otherDiameter) / 2 - getPointDistance(point, other.point), 0);
}

/** Returns the nearest point to `origin` that overlaps none of `fixedPins`, or else the one that overlaps least. */
function findFreePoint(origin: MapPoint, fixedPins: ProjectedPin[]): MapPoint {
  const neighbours = fixedPins.filter(
    ({ point }) => getPointDistance(origin, point) < MAX_OFFSET + SITE_CLUSTER_DIAMETER,
  );
  let best = { point: origin, overlap: Infinity };
  for (const { x, y } of CANDIDATE_OFFSETS) {
    const point = { x: origin.x + x, y: origin.y + y };
    const overlap = sumBy(neighbours, (neighbour) => getOverlap(point, neighbour));
    if (overlap === 0) return point;
    if (overlap < best.overlap) best = { point, overlap };
  }
  return best.point;
}

/** Moves each Beacon and event off the other pins, so that all stay visible and can be pressed. */
function separatePins(pins: Pin[], zoom: number): Pin[] {
  const [sitePins, movablePins] = partition(pins, (pin) => pin.kind === 'site');
  const fixedPins = sitePins.map((pin) => ({ pin, point: projectPosition(pin, zoom) }));
  for (const pin of movablePins) {
    const point = findFreePoint(projectPosition(pin, zoom), fixedPins);
    fixedPins.push({ pin: { ...pin, ...unprojectPoint(point, zoom) }, point });
  }
  return fixedPins.map(({ pin }) => pin);
}

/**
 * Returns at most `MAX_PIN_COUNT` pins and clusters that account for all of `pins` at `zoom`. Mapbox clusters
 * each source by itself, so it could neither cap all kinds together nor keep one kind off another.
 */
export function layOutPins(pins: Pin[], zoom: number): Pin[] {
  let clusteredPins = clusterPins(pins, zoom, CLUSTER_RADIUS);
  for (let radius = 2 * CLUSTER_RADIUS; clusteredPins.length > MAX_PIN_COUNT; radius *= 2) {
    clusteredPins = clusterPins(clusteredPins, zoom, radius);
  }
  return separatePins(clusteredPins, zoom);
}
