import { distanceBetween, type GeohashRange, geohashQueryBounds } from 'geofire-common';
import type { Coordinates } from './location';

export const MAX_NEARBY_RADIUS_KM = 80;

const SEARCH_RADII_KM = [2, 8, 25, MAX_NEARBY_RADIUS_KM];
const SUFFICIENT_RESULT_COUNT = 20;

interface Located {
  id: string;
  location: Coordinates | null;
}

export type Nearby<Item> = Item & { distanceKm: number };

function listWithinRadius<Item extends Located>(
  items: Item[],
  center: Coordinates,
  radiusKm: number,
): Nearby<Item>[] {
  return items.flatMap((item) => {
    if (!item.location) return [];
    const { lat, lng } = item.location;
    const distanceKm = distanceBetween([center.lat, center.lng], [lat, lng]);
    return distanceKm <= radiusKm ? [{ ...item, distanceKm }] : [];
  });
}

/**
 * Returns items around `center`, closest first. A limited `fetchRange` truncates in geohash order,
 * not by distance, so the search starts with a small circle and widens only while results are few.
 */
export async function findNearest<Item extends Located>(
  center: Coordinates,
  fetchRange: (range: GeohashRange) => Promise<Item[]>,
): Promise<Nearby<Item>[]> {
  const itemsById = new Map<string, Item>();
  let results: Nearby<Item>[] = [];
  for (const radiusKm of SEARCH_RADII_KM) {
    const ranges = geohashQueryBounds([center.lat, center.lng], radiusKm * 1000);
    for (const item of (await Promise.all(ranges.map(fetchRange))).flat()) {
      itemsById.set(item.id, item);
    }
    results = listWithinRadius([...itemsById.values()], center, radiusKm);
    if (results.length >= SUFFICIENT_RESULT_COUNT) break;
  }
  return results.sort((first, second) => first.distanceKm - second.distanceKm);
}
