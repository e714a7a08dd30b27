import {
  type Coordinates,
  type DirectoryProfile,
  findNearest,
  type Nearby,
} from '@fuelmark/domain/directory';
import { endAt, orderBy, query, startAt } from 'firebase/firestore';
import { fetchDocuments, type Firestore } from '../firebase/firestore';
import { buildVerifiedProfilesQuery, type ProfileTypeFilter } from './profileQueries';

const MAX_PROFILES_PER_RANGE = 50;

export function fetchNearbyProfiles(
  firestore: Firestore,
  center: Coordinates,
  typeFilter: ProfileTypeFilter,
): Promise<Nearby<DirectoryProfile>[]> {
  const profiles = query(buildVerifiedProfilesQuery(firestore, typeFilter), orderBy('geohash'));
  return findNearest(center, ([start, end]) =>
    fetchDocuments(query(profiles, startAt(start), endAt(end)), MAX_PROFILES_PER_RANGE),
  );
}
