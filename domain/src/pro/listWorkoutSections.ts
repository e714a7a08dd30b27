import { sumBy } from '../numbers';
import {
  estimateWorkoutSeconds,
  WORKOUT_SECTIONS,
  type WorkoutBlock,
  type WorkoutContent,
  type WorkoutSection,
} from '../workouts';

interface DraftSection {
  section: WorkoutSection;
  blocks: WorkoutBlock[];
  minutes: number;
}

/** Omits empty sections. `main` absorbs the rounding, so the minutes add up to the workout's. */
export function listWorkoutSections(workout: WorkoutContent): DraftSection[] {
  const sections = WORKOUT_SECTIONS.map((section) => {
    const blocks = workout.blocks.filter((block) => block.section === section);
    return { section, blocks, minutes: Math.round(estimateWorkoutSeconds(blocks) / 60) };
  }).filter(({ blocks }) => blocks.length > 0);
  const remainingMinutes = workout.minutes - sumBy(sections, ({ minutes }) => minutes);
  return sections.map((item) =>
    item.section === 'main' ? { ...item, minutes: item.minutes + remainingMinutes } : item,
  );
}
