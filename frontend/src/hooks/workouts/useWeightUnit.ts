import type { LoadUnit } from '@fuelmark/domain/workouts';
import { getPreferencesStore } from '../../store/preferences';
import { useAccountState } from '../app/useAccountStore';

export function useWeightUnit(): LoadUnit {
  return useAccountState(getPreferencesStore, ({ weightUnit }) => weightUnit);
}
