import { REST_WEEK } from './editProgram';
import { type ProgramContent, programContentSchema } from './program';

/** Each step before `review` is named after the program field that it edits. */
export const BUILDER_STEPS = ['name', 'workouts', 'weeks', 'review'] as const;
export type BuilderStep = (typeof BUILDER_STEPS)[number];

/** A program in the builder. It need not be valid yet. */
export interface ProgramDraft {
  program: ProgramContent;
  step: BuilderStep;
}

export function createProgramDraft(id: string): ProgramDraft {
  return { program: { id, name: '', workouts: [], weeks: [REST_WEEK] }, step: 'name' };
}

/** Returns the validation message that blocks the draft's step. `review` checks every field. */
export function findStepError({ program, step }: ProgramDraft): string | null {
  const issues = programContentSchema.safeParse(program).error?.issues ?? [];
  return issues.find(({ path }) => step === 'review' || path[0] === step)?.message ?? null;
}
