import { geohashForLocation } from 'geofire-common';
import { z } from 'zod';
import { roundTo } from '../numbers';
import { normalizeSearchText } from '../text';

/** About one kilometer, so that a profile does not reveal a home address. */
const COORDINATE_DECIMAL_PLACES = 2;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: roundTo(lat, COORDINATE_DECIMAL_PLACES),
    lng: roundTo(lng, COORDINATE_DECIMAL_PLACES),
  };
}

export function getGeohash({ lat, lng }: Coordinates): string {
  return geohashForLocation([lat, lng]);
}

/** Ignores case, accents, punctuation and a region after a comma. */
export function getCityKey(city: string): string {
  const [name = ''] = city.split(',');
  return [...normalizeSearchText(name)].map((letter) => BASE_LETTERS[letter] ?? letter).join('');
}
