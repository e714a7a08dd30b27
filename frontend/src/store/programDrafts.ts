import type { ProgramDraft } from '@fuelmark/domain/programs';
import { defineAccountStore } from './accountStore';

/** At most one draft for each program, the last edited first. */
export const getProgramDraftsStore = defineAccountStore<{ drafts: ProgramDraft[] }>(
  'programDrafts',
  () => ({ drafts: [] }),
);
