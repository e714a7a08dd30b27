import fc from 'fast-check';
import { distanceBetween } from 'geofire-common';
import { createRandomSource } from '../numbers';
import { findNearest, getCityKey, getGeohash, MAX_NEARBY_RADIUS_KM, profileDetailsSchema } from '.';

const buildItem = (id, location) => ({ id: String(id), location, geohash: getGeohash(location) });

/** Answers like a Firestore range query with a limit. */
function createRangeFetcher(items, limit = Infinity) {
  const sortedItems = [...items].sort((first, second) => (first.geohash < second.geohash ? -1 : 1));
  return async ([start, end]) =>
    sortedItems.filter(({ geohash }) => geohash >= start && geohash <= end).slice(0, limit);
}

test.each([
  ['Montréal', 'MONTREAL'],
  ['São Paulo', ' sao  paulo '],
  ['Łódź', 'lodz'],
  ['København', 'kobenhavn'],
  ['İstanbul', 'istanbul'],
  ['St. John’s', 'st johns'],
  ['Winston-Salem', 'winston salem'],
  ['Portland, OR', 'Portland, Oregon'],
])('%s and %s are the same city', (first, second) => {
  expect(getCityKey(first)).toBe(getCityKey(second));
});

test('a city without a letter or a digit is refused', () => {
  expect(profileDetailsSchema.shape.city.safeParse('?!').error.issues[0].message).toBe(
    'cityRequired',
  );
});

test('a nearby search returns the closest items in order, anywhere on Earth', async () => {
  const createDegrees = (limit) =>
    fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
  const centers = fc.record({ lat: createDegrees(80), lng: createDegrees(179) });
  const offsetLists = fc.array(fc.tuple(createDegrees(1), createDegrees(1)), {
    maxLength: 60,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(centers, offsetLists, async (center, offsets) => {
      const items = offsets.map(([north, east], index) =>
        buildItem(index, { lat: center.lat + north, lng: center.lng + east }),
      );
      const expectedDistances = items
        .map(({ location }) =>
          distanceBetween([center.lat, center.lng], [location.lat, location.lng]),
        )
        .filter((distanceKm) => distanceKm <= MAX_NEARBY_RADIUS_KM)
        .sort((first, second) => first - second);
      const results = await findNearest(center, createRangeFetcher(items));
      expect(results.slice(0, 20).map(({ distanceKm }) => distanceKm)).toEqual(
        expectedDistances.slice(0, 20),
      );
    }),
  );
});

test('a nearby search crosses the antimeridian', async () => {
  const fetchRange = createRangeFetcher([buildItem('east', { lat: -16.8, lng: -179.98 })]);
  expect(await findNearest({ lat: -16.8, lng: 179.98 }, fetchRange)).toMatchObject([
    { id: 'east' },
  ]);
});

test('the closest item is found in a city with far more items than the query limit', async () => {
  const items = Array.from({ length: 2500 }, (_, index) =>
    buildItem(index, { lat: 40.5 + Math.floor(index / 50) / 100, lng: -74.2 + (index % 50) / 100 }),
  );
  const { id, location } = items[1275];
  expect((await findNearest(location, createRangeFetcher(items, 50)))[0].id).toBe(id);
});

describe.each([300, 3000])('among %i items in a region', (itemCount) => {
  const getRandom = createRandomSource(1);
  const items = Array.from({ length: itemCount }, (_, index) =>
    buildItem(index, { lat: 44.5 + 2 * getRandom(), lng: -123.5 + 2 * getRandom() }),
  );
  const centers = items.slice(0, 20).map(({ location }) => location);

  test('the query limit does not change the 20 closest', async () => {
    for (const center of centers) {
      const expected = await findNearest(center, createRangeFetcher(items));
      const results = await findNearest(center, createRangeFetcher(items, 50));
      expect(results.slice(0, 20)).toEqual(expected.slice(0, 20));
    }
  });

  test('no item is fetched twice', async () => {
    const fetchRange = jest.fn(createRangeFetcher(items));
    await findNearest(centers[0], fetchRange);
    const fetched = (await Promise.all(fetchRange.mock.results.map(({ value }) => value))).flat();
    expect(fetched).toHaveLength(new Set(fetched).size);
  });
});
