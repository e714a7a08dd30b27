import type { DraftExercise, SetAddress } from '@fuelmark/domain/workoutDrafts';

/** What only the active workout can do with a set. */
export interface ChecklistActions {
  completeSet: (address: SetAddress) => void;
  reopenSet: (address: SetAddress) => void;
  startCountdown: (address: SetAddress, seconds: number) => void;
}

/** Keep this object's identity stable: every memoized row receives it. */
export interface EditorActions {
  updateExercises: (getUpdated: (exercises: DraftExercise[]) => DraftExercise[]) => void;
  /** null in the log form, where every set counts. */
  checklist: ChecklistActions | null;
}
