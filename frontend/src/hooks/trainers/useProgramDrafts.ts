import type { ProgramDraft } from '@fuelmark/domain/programs';
import { getProgramDraftsStore } from '../../store/programDrafts';
import { hideActionToast } from '../../store/toast';
import { useAccountState, useAccountStore } from '../app/useAccountStore';

export function useProgramDrafts(): ProgramDraft[] {
  return useAccountState(getProgramDraftsStore, ({ drafts }) => drafts);
}

interface StoredDraft {
  storedDraft: ProgramDraft | null;
  /** null removes the draft. */
  storeDraft: (draft: ProgramDraft | null) => void;
}

export function useProgramDraft(programId: string): StoredDraft {
  const store = useAccountStore(getProgramDraftsStore);
  const storedDraft = useProgramDrafts().find(({ program }) => program.id === programId) ?? null;

  function storeDraft(draft: ProgramDraft | null): void {
    // An earlier Undo restores a whole draft, so it would also revert this change.
    hideActionToast();
    const otherDrafts = store.getState().drafts.filter(({ program }) => program.id !== programId);
    store.setState({ drafts: draft ? [draft, ...otherDrafts] : otherDrafts });
  }

  return { storedDraft, storeDraft };
}
