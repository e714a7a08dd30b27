import type { ProgramDraft } from '@fuelmark/domain/programs';
import type { ClientLink } from '@fuelmark/domain/trainers';
import type { WorkoutLog } from '@fuelmark/domain/workouts';

export type TrainersParams = {
  TrainerDashboard: undefined;
  InviteClient: { username?: string };
  ClientDetail: { clientId: string };
  ClientLog: { log: WorkoutLog };
  Program: { programId: string };
  /** A stored draft of the same program takes precedence over `initialDraft`. */
  ProgramBuilder: { initialDraft: ProgramDraft };
  /** Edits a workout of a stored draft. */
  ProgramWorkout: { programId: string; workoutId: string };
  AssignProgram: { programId?: string; clientId?: string };
  MyTrainer: undefined;
  TrainerInvitation: { invitation: ClientLink };
};
