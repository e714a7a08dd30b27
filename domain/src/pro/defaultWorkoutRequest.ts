import type { Goal, Profile } from '../accounts';
import type { Finish, WorkoutRequest } from '../workouts';

const DEFAULT_MINUTES = 30;

function getDefaultFinish(goals: readonly Goal[]): Finish {
  if (goals.includes('recovery')) return 'stretch';
  return goals.includes('fatLoss') || goals.includes('endurance') ? 'cardio' : 'stretch';
}

export function buildDefaultWorkoutRequest({
  goals,
  equipment,
  injuries,
}: Pick<Profile, 'goals' | 'equipment' | 'injuries'>): WorkoutRequest {
  return {
    minutes: DEFAULT_MINUTES,
    equipment,
    soreAreas: injuries,
    finish: getDefaultFinish(goals),
    intensity: goals.includes('recovery') ? 'gentle' : 'regular',
  };
}
