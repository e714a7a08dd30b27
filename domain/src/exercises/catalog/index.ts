import type { Exercise } from '../exercise';
import { AB_EXERCISES } from './abs';
import { ARM_EXERCISES } from './arms';
import { CHEST_EXERCISES } from './chest';
import { HINGES } from './hinges';
import { HIP_EXERCISES } from './hips';
import { INTERVAL_CARDIO } from './intervalCardio';
import { KNEE_AND_ANKLE_EXERCISES } from './kneesAndAnkles';
import { LUNGES } from './lunges';
import { OBLIQUE_AND_LOWER_BACK_EXERCISES } from './obliquesAndLowerBack';
import { PULLDOWNS } from './pulldowns';
import { ROWS } from './rows';
import { SHOULDER_EXERCISES } from './shoulders';
import { SQUATS } from './squats';
import { STEADY_CARDIO } from './steadyCardio';
import { STRETCHES } from './stretches';
import { WARM_UPS } from './warmUps';
import { WHOLE_BODY_EXERCISES } from './wholeBody';

/** Every tag is model-labelled; docs/exercises.md gives the criteria. */
export const EXERCISES: readonly Exercise[] = [
  ...SQUATS,
  ...LUNGES,
  ...HINGES,
  ...HIP_EXERCISES,
  ...KNEE_AND_ANKLE_EXERCISES,
  ...CHEST_EXERCISES,
  ...SHOULDER_EXERCISES,
  ...ROWS,
  ...PULLDOWNS,
  ...ARM_EXERCISES,
  ...WHOLE_BODY_EXERCISES,
  ...AB_EXERCISES,
  ...OBLIQUE_AND_LOWER_BACK_EXERCISES,
  ...STEADY_CARDIO,
  ...INTERVAL_CARDIO,
  ...WARM_UPS,
  ...STRETCHES,
];
