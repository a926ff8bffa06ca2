import type { Position } from '@reefcall/core/geo/position';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

export interface PositionIndex<Item> {
  findNearest(position: Position, maxDistanceKm: number, isCandidate?: (item: Item) => boolean): Item | null;
}

/** Returns a spatial index of `items` for nearest-neighbour queries. */
export function createPositionIndex<Item extends Position>(items: Item[]): PositionIndex<Item> {
  const tree = new KDBush(items.length);
  items.forEach(({ lat, lng }) => tree.add(lng, lat));
  tree.finish();

  return {
    findNearest({ lat, lng }, maxDistanceKm, isCandidate = () => true) {
      const [nearestIndex] = around(tree, lng, lat, 1, maxDistanceKm, (index) =>
        isCandidate(items[index] as Item),
      );
      return nearestIndex === undefined ? null : (items[nearestIndex] as Item);
    },
  };
}
