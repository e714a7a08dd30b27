import { getLocales } from 'expo-localization';
import { i18n } from '.';
import { formatNumber } from './format';

const KILOMETERS_PER_MILE = 1.609344;
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

/** Whole miles or kilometers, because stored coordinates are no more precise than that. */
export function formatDistance(distanceKm: number): string {
  const t = i18n.getFixedT(null, 'directory', 'distance');
  const unit = MILE_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'mi' : 'km';
  const distance = unit === 'mi' ? distanceKm / KILOMETERS_PER_MILE : distanceKm;
  return t(unit, { value: distance < 1 ? t('underOne') : formatNumber(distance) });
}
