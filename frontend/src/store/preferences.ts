import { BAR_WEIGHTS, type BarbellSetup, PLATE_WEIGHTS } from '@fuelmark/domain/workoutProgress';
import type { LoadUnit } from '@fuelmark/domain/workouts';
import { getLocales } from 'expo-localization';
import { defineAccountStore } from './accountStore';

const POUND_REGIONS = ['US', 'LR', 'MM'];

export interface Preferences {
  weightUnit: LoadUnit;
  barbellSetups: Record<LoadUnit, BarbellSetup>;
  restSecondsByExerciseId: Record<string, number>;
}

export const getPreferencesStore = defineAccountStore<Preferences>('preferences', () => ({
  weightUnit: POUND_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'lb' : 'kg',
  barbellSetups: {
    kg: { barWeight: BAR_WEIGHTS.kg[0], plateWeights: PLATE_WEIGHTS.kg },
    lb: { barWeight: BAR_WEIGHTS.lb[0], plateWeights: PLATE_WEIGHTS.lb },
  },
  restSecondsByExerciseId: {},
}));
