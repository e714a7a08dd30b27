import {
  type DirectoryProfile,
  getCityKey,
  PROFILE_TYPES,
  type ProfileType,
} from '@fuelmark/domain/directory';
import { orderBy, query, where } from 'firebase/firestore';
import { fetchDocuments, type Firestore, getCollection, type Query } from '../firebase/firestore';

export type ProfileTypeFilter = ProfileType | 'all';

/** Sorts after every letter, so it closes a prefix range. */
const PREFIX_RANGE_END = '\uf8ff';

export function buildVerifiedProfilesQuery(
  firestore: Firestore,
  typeFilter: ProfileTypeFilter,
): Query<DirectoryProfile> {
  return query(
    getCollection<DirectoryProfile>(firestore, 'directoryProfiles'),
    where('verified', '==', true),
    where('type', 'in', typeFilter === 'all' ? PROFILE_TYPES : [typeFilter]),
  );
}

/** Matches the cities that start with `cityText`. Empty text matches every city. */
export function buildCityQuery(
  firestore: Firestore,
  cityText: string,
  typeFilter: ProfileTypeFilter,
): Query<DirectoryProfile> {
  const prefix = getCityKey(cityText);
  return query(
    buildVerifiedProfilesQuery(firestore, typeFilter),
    where('cityKey', '>=', prefix),
    where('cityKey', '<', prefix + PREFIX_RANGE_END),
    orderBy('cityKey'),
    orderBy('name'),
  );
}

/** A query, because the rules refuse a direct read of a profile that is no longer verified. */
export async function fetchVerifiedProfile(
  firestore: Firestore,
  userId: string,
): Promise<DirectoryProfile | null> {
  const profiles = query(buildVerifiedProfilesQuery(firestore, 'all'), where('id', '==', userId));
  return (await fetchDocuments(profiles, 1))[0] ?? null;
}
