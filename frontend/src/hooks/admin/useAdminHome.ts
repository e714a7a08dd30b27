import type { AuditEntry } from '@fuelmark/domain/audit';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  buildAuditLogQuery,
  fetchQueueCounts,
  type QueueCounts,
} from '../../services/admin/adminQueries';
import { useSession } from '../app/useSession';
import type { Loadable, Paged } from '../data/loadable';
import { usePagedQuery } from '../data/usePagedQuery';

export const ADMIN_KEY = ['admin'];

/** Each return to the screen invalidates the admin queries, since any tool can change them. */
export function useQueueCountsQuery(): Loadable<QueueCounts> {
  const { firestore } = useSession();
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => void queryClient.invalidateQueries({ queryKey: ADMIN_KEY }), [queryClient]),
  );
  return useQuery({
    queryKey: [...ADMIN_KEY, 'queueCounts'],
    queryFn: () => fetchQueueCounts(firestore),
  });
}

export function useAuditLogQuery(): Paged<AuditEntry> {
  return usePagedQuery({ queryKey: [...ADMIN_KEY, 'auditLog'], buildQuery: buildAuditLogQuery });
}
