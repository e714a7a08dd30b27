import type { Equipment } from '@fuelmark/domain/accounts';
import { convertDistance, DISTANCE_UNITS, formatClock } from '@fuelmark/domain/workoutDrafts';
import {
  convertLoad,
  type Distance,
  type Load,
  type LoadUnit,
  type LoggedSet,
  type Muscle,
  type RecordType,
  toKilograms,
  type WorkoutBlock,
} from '@fuelmark/domain/workouts';
import { i18n } from '.';
import { formatNumber } from './format';

const t = i18n.getFixedT(null, 'workouts');

/** Shorter durations read better in seconds: "90 s" instead of "1:30". */
const MIN_CLOCK_SECONDS = 120;

export function formatLoad(load: Load, unit: LoadUnit): string {
  return `${formatNumber(convertLoad(load, unit).value, 2)} ${t(`units.${unit}`)}`;
}

/** Returns a whole number in `unit`, without the unit's name. */
export function formatVolume(kilograms: number, unit: LoadUnit): string {
  return formatNumber(kilograms / toKilograms({ value: 1, unit }));
}

function formatSetDistance(distance: Distance, unit: LoadUnit): string {
  return `${formatNumber(convertDistance(distance, unit), 2)} ${t(`units.${DISTANCE_UNITS[unit]}`)}`;
}

export function formatMinutes(minutes: number): string {
  return t('units.minutes', { value: formatNumber(minutes) });
}

/** "45 s", "10 min" or "12:30". */
function formatSeconds(seconds: number): string {
  if (seconds < MIN_CLOCK_SECONDS) return t('units.seconds', { value: formatNumber(seconds) });
  return seconds % 60 === 0 ? formatMinutes(seconds / 60) : formatClock(seconds);
}

/** "rest 90 s", or empty without a rest. */
export function formatRest(restSeconds: number): string {
  return restSeconds > 0 ? t('rest.caption', { duration: formatSeconds(restSeconds) }) : '';
}

/** "4 × 10 each side", "2 × 90 s", "10 min", or "3 sets" without reps or seconds. */
export function formatPrescription({
  sets,
  reps,
  seconds,
  isEachSide,
}: Pick<WorkoutBlock, 'sets' | 'reps' | 'seconds' | 'isEachSide'>): string {
  const amount = seconds === null ? reps : formatSeconds(seconds);
  if (amount === null) return t('setCount', { count: sets });
  const text = sets === 1 && seconds !== null ? String(amount) : `${sets} × ${amount}`;
  return isEachSide ? t('eachSide', { amount: text }) : text;
}

/** "60 kg × 8", "12 reps", "45 s" or "5 km · 25 min". */
export function formatSet({ load, reps, distance, seconds }: LoggedSet, unit: LoadUnit): string {
  const parts = [];
  if (load && reps !== null) parts.push(`${formatLoad(load, unit)} × ${reps}`);
  else if (load) parts.push(formatLoad(load, unit));
  else if (reps !== null) parts.push(t('repCount', { count: reps }));
  if (distance) parts.push(formatSetDistance(distance, unit));
  if (seconds !== null) parts.push(formatSeconds(seconds));
  return parts.join(' · ') || t('sets.completed');
}

export function formatRecordValue(type: RecordType, value: number, unit: LoadUnit): string {
  switch (type) {
    case 'oneRepMax':
      return `${formatNumber(convertLoad({ value, unit: 'kg' }, unit).value, 1)} ${t(`units.${unit}`)}`;
    case 'load':
      return formatLoad({ value, unit: 'kg' }, unit);
    case 'setVolume':
      return `${formatVolume(value, unit)} ${t(`units.${unit}`)}`;
    case 'reps':
      return t('repCount', { count: value });
    case 'seconds':
      return formatSeconds(value);
    case 'distance':
      return formatSetDistance({ value, unit: 'm' }, unit);
  }
}

/** "+2.5 kg" or "−2 reps". */
export function formatRecordChange(type: RecordType, change: number, unit: LoadUnit): string {
  return `${change < 0 ? '−' : '+'}${formatRecordValue(type, Math.abs(change), unit)}`;
}

export function formatMuscles(muscles: readonly Muscle[]): string {
  return muscles.map((muscle) => t(`muscles.${muscle}`)).join(', ');
}

export function formatEquipment(equipment: readonly Equipment[]): string {
  return equipment.map((item) => i18n.t(`equipment.${item}`)).join(', ') || t('picker.noEquipment');
}
