import {
  type BuilderStep,
  MAX_WORKOUTS_PER_PROGRAM,
  type ProgramContent,
  type ProgramDay,
  type ProgramDraft,
  type ProgramWorkout,
  scheduleWorkout,
  upsertWorkout,
} from '@fuelmark/domain/programs';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useProgramDraft } from '../../../hooks/trainers/useProgramDrafts';
import { useAppNavigation } from '../../../navigation/routes';
import { showToast, showUndoToast } from '../../../store/toast';

/** Each change is stored on the device at once. */
export interface ProgramEditor extends ProgramDraft {
  /** False until the first change. */
  isStored: boolean;
  setStep: (step: BuilderStep) => void;
  setProgram: (program: ProgramContent) => void;
  /** Shows `message` with an Undo that restores the draft of the current render. */
  offerUndo: (message: string) => void;
  /** Adds a workout under a new id, schedules it on `days` and opens it. */
  addWorkout: (content: Omit<ProgramWorkout, 'id'>, days?: ProgramDay[]) => void;
  openWorkout: (workoutId: string) => void;
  removeDraft: () => void;
}

export function useProgramEditor(initialDraft: ProgramDraft): ProgramEditor {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  const playHaptic = useHaptics();
  const [unstoredDraft, setUnstoredDraft] = useState(initialDraft);
  const programId = unstoredDraft.program.id;
  const { storedDraft, storeDraft } = useProgramDraft(programId);
  const draft = storedDraft ?? unstoredDraft;

  const setProgram = (program: ProgramContent): void => storeDraft({ ...draft, program });
  const openWorkout = (workoutId: string): void =>
    navigation.navigate('ProgramWorkout', { programId, workoutId });

  return {
    ...draft,
    isStored: storedDraft !== null,
    setStep: (step) => storeDraft({ ...draft, step }),
    setProgram,
    openWorkout,
    offerUndo(message) {
      playHaptic('warning');
      showUndoToast(message, () => storeDraft(draft));
    },
    addWorkout(content, days = []) {
      if (draft.program.workouts.length >= MAX_WORKOUTS_PER_PROGRAM) {
        showToast({
          message: t('builder.workoutLimit', { limit: MAX_WORKOUTS_PER_PROGRAM }),
          isError: true,
        });
        return;
      }
      const id = randomUUID();
      setProgram(scheduleWorkout(upsertWorkout(draft.program, { ...content, id }), id, days));
      openWorkout(id);
    },
    removeDraft() {
      // The screen stays visible during its exit animation.
      setUnstoredDraft(draft);
      storeDraft(null);
    },
  };
}
