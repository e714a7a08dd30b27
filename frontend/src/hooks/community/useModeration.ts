import {
  type Report,
  resolveReportContract,
  setSuspensionContract,
  type Suspension,
} from '@fuelmark/domain/reports';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  buildOpenReportsQuery,
  buildSuspensionsQuery,
  fetchSuspension,
} from '../../services/community/moderationQueries';
import { useSession } from '../app/useSession';
import type { Paged } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { usePagedQuery } from '../data/usePagedQuery';

const REPORTS_KEY = ['reports'];
const SUSPENSIONS_KEY = ['suspensions'];

export function useOpenReportsQuery(): Paged<Report> {
  return usePagedQuery({ queryKey: REPORTS_KEY, buildQuery: buildOpenReportsQuery });
}

export function useSuspensionsQuery(): Paged<Suspension> {
  return usePagedQuery({ queryKey: SUSPENSIONS_KEY, buildQuery: buildSuspensionsQuery });
}

export function useIsSuspended(userId: string): boolean {
  const { firestore } = useSession();
  const { data } = useQuery({
    queryKey: [...SUSPENSIONS_KEY, userId],
    queryFn: () => fetchSuspension(firestore, userId),
  });
  return Boolean(data);
}

export function useResolveReportMutation(): CallableMutation<typeof resolveReportContract> {
  const queryClient = useQueryClient();
  return useCallableMutation(resolveReportContract, {
    invalidatedKeys: [REPORTS_KEY],
    // Another admin may have closed the report.
    onError: () => void queryClient.invalidateQueries({ queryKey: REPORTS_KEY }),
  });
}

export function useSetSuspensionMutation(): CallableMutation<typeof setSuspensionContract> {
  return useCallableMutation(setSuspensionContract, { invalidatedKeys: [SUSPENSIONS_KEY] });
}
