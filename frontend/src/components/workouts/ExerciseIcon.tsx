import { type ExerciseCategory, findExerciseById } from '@fuelmark/domain/exercises';
import {
  type ExerciseReference,
  TRACKED_FIELDS,
  type WorkoutSection,
} from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/theme';
import { type IconName, IconTile } from '../ui';

export const SECTION_COLORS: Record<WorkoutSection, ColorName> = {
  warmUp: 'warning',
  main: 'accentText',
  finish: 'info',
};

const CATEGORY_ICONS: Record<ExerciseCategory, IconName> = {
  strength: 'body',
  core: 'body',
  cardio: 'heart',
  warmUp: 'walk',
  stretch: 'accessibility',
};

function getIconName({ exerciseId, tracking }: ExerciseReference): IconName {
  if (TRACKED_FIELDS[tracking].includes('load')) return 'barbell';
  if (tracking === 'distanceAndTime') return 'heart';
  return CATEGORY_ICONS[findExerciseById(exerciseId)?.category ?? 'strength'];
}

interface ExerciseIconProps {
  exercise: ExerciseReference & { section?: WorkoutSection };
}

export function ExerciseIcon({ exercise }: ExerciseIconProps): ReactElement {
  return (
    <IconTile icon={getIconName(exercise)} color={SECTION_COLORS[exercise.section ?? 'main']} />
  );
}
