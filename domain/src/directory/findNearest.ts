import { distanceBetween, type GeohashRange, geohashQueryBounds } from 'geofire-common';
import type { Coordinates } from './location';

export const MAX_NEARBY_RADIUS_KM = 80;

/** Each is about twice the last, so that a step adds too few items for a range to be truncated. */
const SEARCH_RADII_KM = [2, 4, 9, 18, 36, MAX_NEARBY_RADIUS_KM];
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

/** Returns the parts of `range` before and after `removedRange`. */
function subtractRange(range: GeohashRange, removedRange: GeohashRange): GeohashRange[] {
  const [start, end] = range;
  const [removedStart, removedEnd] = removedRange;
  if (removedEnd <= start || removedStart >= end) return [range];
  const parts: GeohashRange[] = [
    [start, removedStart],
    [removedEnd, end],
  ];
  return parts.filter(([partStart, partEnd]) => partStart < partEnd);
}

function listUnfetchedParts(range: GeohashRange, fetchedRanges: GeohashRange[]): GeohashRange[] {
  return fetchedRanges.reduce(
    (parts, fetchedRange) => parts.flatMap((part) => subtractRange(part, fetchedRange)),
    [range],
  );
}

/**
 * Returns items around `center`, closest first. A limited `fetchRange` truncates in geohash order,
 * not by distance, so the search starts with a small circle and widens only while results are few.
 */
export async function findNearest<Item extends Located>(
  center: Coordinates,
  fetchRange: (range: GeohashRange) => Promise<Item[]>,
): Promise<Nearby<Item>[]> {
  const fetchedRanges: GeohashRange[] = [];
  const items: Item[] = [];
  let results: Nearby<Item>[] = [];
  for (const radiusKm of SEARCH_RADII_KM) {
    const requests: Promise<Item[]>[] = [];
    for (const range of geohashQueryBounds([center.lat, center.lng], radiusKm * 1000)) {
      requests.push(...listUnfetchedParts(range, fetchedRanges).map(fetchRange));
      fetchedRanges.push(range);
    }
    items.push(...(await Promise.all(requests)).flat());
    results = listWithinRadius(items, center, radiusKm);
    if (results.length >= SUFFICIENT_RESULT_COUNT) break;
  }
  return results.sort((first, second) => first.distanceKm - second.distanceKm);
}
