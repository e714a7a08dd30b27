import { type Coordinates, type DirectoryProfile, getCityKey } from '@fuelmark/domain/directory';
import { skipToken, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { fetchNearbyProfiles } from '../../services/directory/fetchNearbyProfiles';
import {
  buildCityQuery,
  fetchVerifiedProfile,
  type ProfileTypeFilter,
} from '../../services/directory/profileQueries';
import { useServices } from '../app/useServices';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import type { Loadable, Paged } from '../data/loadable';
import { usePagedQuery } from '../data/usePagedQuery';

export type { ProfileTypeFilter };

export const DIRECTORY_KEY = ['directory'];

export interface DirectorySearch {
  cityText: string;
  /** Takes precedence over `cityText`. */
  center: Coordinates | null;
  typeFilter: ProfileTypeFilter;
}

/** Only a nearby search gives `distanceKm`. */
export type DirectoryResult = DirectoryProfile & { distanceKm?: number };

export function useDirectorySearch({
  cityText,
  center,
  typeFilter,
}: DirectorySearch): Paged<DirectoryResult> {
  const { firestore } = useSession();
  const cityQuery = usePagedQuery({
    queryKey: [...DIRECTORY_KEY, 'city', getCityKey(cityText), typeFilter],
    buildQuery: () => buildCityQuery(firestore, cityText, typeFilter),
    enabled: center === null,
  });
  const { data, error, refetch } = useQuery({
    queryKey: [...DIRECTORY_KEY, 'nearby', center, typeFilter],
    queryFn: center ? () => fetchNearbyProfiles(firestore, center, typeFilter) : skipToken,
  });
  if (!center) return cityQuery;
  return { ...cityQuery, data, error, refetch, hasNextPage: false, isFetchingNextPage: false };
}

/** null means that the profile is not listed. */
export function useDirectoryProfileQuery(userId: string): Loadable<DirectoryProfile | null> {
  const { firestore } = useSession();
  return useQuery({
    queryKey: [...DIRECTORY_KEY, 'profile', userId],
    queryFn: () => fetchVerifiedProfile(firestore, userId),
  });
}

export function useLocationMutation(): UseMutationResult<Coordinates, Error, void> {
  const { locationProvider } = useServices();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: () => locationProvider.getApproximateLocation(),
  });
}
