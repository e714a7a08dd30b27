import type { Program } from '@fuelmark/domain/programs';
import {
  assignProgramContract,
  deleteProgramContract,
  saveProgramContract,
} from '@fuelmark/domain/trainers';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchProgram } from '../../services/trainers/trainerQueries';
import { useSession } from '../app/useSession';
import type { Loadable } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { DASHBOARD_KEY } from './useDashboard';

const PROGRAMS_KEY = ['programs'];

export function useProgramQuery(programId: string): Loadable<Program> {
  const { firestore } = useSession();
  return useQuery({
    queryKey: [...PROGRAMS_KEY, programId],
    queryFn: () => fetchProgram(firestore, programId),
  });
}

export function useSaveProgramMutation(): CallableMutation<typeof saveProgramContract> {
  return useCallableMutation(saveProgramContract, {
    invalidatedKeys: [DASHBOARD_KEY, PROGRAMS_KEY],
  });
}

export function useDeleteProgramMutation(): CallableMutation<typeof deleteProgramContract> {
  return useCallableMutation(deleteProgramContract, { invalidatedKeys: [DASHBOARD_KEY] });
}

export function useAssignProgramMutation(): CallableMutation<typeof assignProgramContract> {
  const queryClient = useQueryClient();
  return useCallableMutation(assignProgramContract, {
    invalidatedKeys: [DASHBOARD_KEY],
    // A refusal means that a listed client or program is gone.
    onError: () => void queryClient.invalidateQueries({ queryKey: DASHBOARD_KEY }),
  });
}
