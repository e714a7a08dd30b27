import type { Equipment } from '../../accounts';
import type { Exercise } from '../exercise';

export const ARMS = ['shoulders', 'elbows', 'wrists'] as const;
export const UPPER_BODY = [...ARMS, 'chest', 'neck'] as const;
export const TRUNK = ['back', 'abdomen'] as const;
export const LEGS = ['hips', 'knees', 'ankles'] as const;
export const WHOLE_BODY = [...UPPER_BODY, ...TRUNK, ...LEGS] as const;

const WEIGHTED_EQUIPMENT: readonly Equipment[] = ['dumbbells', 'barbell', 'kettlebell', 'machines'];

type FamilyTags = Partial<Exercise> &
  Pick<Exercise, 'pattern' | 'primaryMuscles' | 'loadedAreas' | 'position'>;
type Variant = Partial<Exercise> & Pick<Exercise, 'id' | 'name' | 'instructions'>;

/** Builds a family of related exercises. A variant's own tag replaces the family's. */
export function defineExercises(familyTags: FamilyTags, variants: Variant[]): Exercise[] {
  return variants.map((variant) => {
    const tags = { ...familyTags, ...variant };
    const isWeighted = tags.equipment?.some((item) => WEIGHTED_EQUIPMENT.includes(item));
    return {
      aliases: [],
      category: 'strength',
      secondaryMuscles: [],
      equipment: [],
      impact: 'low',
      difficulty: 'beginner',
      tracking: isWeighted ? 'loadAndReps' : 'reps',
      isEachSide: false,
      repRange: [8, 15],
      ...tags,
    };
  });
}
