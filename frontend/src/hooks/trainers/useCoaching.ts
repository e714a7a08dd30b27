import { getWeekStart } from '@fuelmark/domain/dates';
import {
  acceptTrainerContract,
  endClientLinkContract,
  setClientSharingContract,
} from '@fuelmark/domain/trainers';
import {
  type ClientSubscription,
  getClientSubscriptionId,
  isSubscriptionActive,
} from '@fuelmark/domain/website';
import type { WorkoutLog } from '@fuelmark/domain/workouts';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { fetchDocument } from '../../services/firebase/firestore';
import { PERSISTED } from '../../services/storage/persistQueries';
import { type Coaching, fetchCoaching } from '../../services/trainers/trainerQueries';
import { useNow, useToday } from '../app/useClock';
import { useSession } from '../app/useSession';
import type { Loadable } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { useWorkoutLogsBetween } from '../workouts/useWorkoutLogs';

const COACHING_KEY = [PERSISTED, 'coaching'];

/** Returns the user's trainer, program and invitations. They are kept on the device. */
export function useCoachingQuery(): Loadable<Coaching> {
  const { firestore, userId } = useSession();
  return useQuery({
    queryKey: COACHING_KEY,
    queryFn: () => fetchCoaching(firestore, userId),
    // A tab never unmounts, so this is what refetches stale data when the user returns to it.
    subscribed: useIsFocused(),
  });
}

export function useThisWeekLogs(): WorkoutLog[] {
  const today = useToday();
  return useWorkoutLogsBetween(getWeekStart(today), today).data ?? [];
}

export function useIsSubscribedTo(trainerId: string): boolean {
  const { firestore, userId } = useSession();
  const path = `clientSubscriptions/${getClientSubscriptionId(trainerId, userId)}`;
  const { data = null } = useQuery({
    queryKey: [path],
    queryFn: () => fetchDocument<ClientSubscription>(firestore, path),
    // Refetches on each return from the website.
    staleTime: 0,
  });
  return isSubscriptionActive(data, useNow());
}

export function useAcceptTrainerMutation(): CallableMutation<typeof acceptTrainerContract> {
  return useCallableMutation(acceptTrainerContract, { invalidatedKeys: [COACHING_KEY] });
}

export function useSetSharingMutation(): CallableMutation<typeof setClientSharingContract> {
  return useCallableMutation(setClientSharingContract, { invalidatedKeys: [COACHING_KEY] });
}

/** `onSuccess` runs even if the refetched links have unmounted the caller. */
export function useLeaveTrainerMutation(
  onSuccess?: () => void,
): CallableMutation<typeof endClientLinkContract> {
  return useCallableMutation(endClientLinkContract, { invalidatedKeys: [COACHING_KEY], onSuccess });
}
