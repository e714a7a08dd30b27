import { z } from 'zod';
import type { Role } from '../accounts';
import { defineContract, emptySchema } from '../contracts';
import { coordinatesSchema, getCityKey, getGeohash, roundCoordinates } from './location';

export const PROFILE_TYPES = ['trainer', 'studio'] as const;
export type ProfileType = (typeof PROFILE_TYPES)[number];

export const VERIFICATION_STATES = ['pending', 'approved', 'rejected'] as const;
export type VerificationState = (typeof VERIFICATION_STATES)[number];

export const SPECIALTIES = [
  'strength',
  'muscle',
  'fatLoss',
  'endurance',
  'mobility',
  'recovery',
  'beginners',
  'teens',
  'olderAdults',
  'pregnancy',
  'sports',
  'groupClasses',
  'yoga',
  'pilates',
  'martialArts',
  'nutrition',
] as const;
export type Specialty = (typeof SPECIALTIES)[number];

export const MAX_SPECIALTY_COUNT = 5;

/** What the owner may change without another review. */
export const profileDetailsSchema = z.object({
  bio: z.string().trim().min(1).max(600),
  specialties: z.array(z.enum(SPECIALTIES)).min(1, 'specialtyRequired').max(MAX_SPECIALTY_COUNT),
  city: z
    .string()
    .trim()
    .max(80, { abort: true })
    .refine((city) => getCityKey(city) !== '', 'cityRequired'),
  /** Null keeps the profile out of nearby results. */
  location: coordinatesSchema.nullable(),
});
export type ProfileDetails = z.infer<typeof profileDetailsSchema>;

interface SearchableDetails extends ProfileDetails {
  cityKey: string;
  geohash: string | null;
}

/** The document `directoryProfiles/{userId}`. It holds only public fields. */
export interface DirectoryProfile extends SearchableDetails {
  id: string;
  username: string;
  type: ProfileType;
  name: string;
  verificationState: VerificationState;
  /** True while approved and not suspended. Members read only these profiles. */
  verified: boolean;
}

export const updateDirectoryProfileContract = defineContract({
  name: 'updateDirectoryProfile',
  request: profileDetailsSchema,
  response: emptySchema,
});

export function buildSearchableDetails(details: ProfileDetails): SearchableDetails {
  const location = details.location && roundCoordinates(details.location);
  return {
    bio: details.bio,
    specialties: [...new Set(details.specialties)],
    city: details.city,
    cityKey: getCityKey(details.city),
    location,
    geohash: location && getGeohash(location),
  };
}

export function isVerifiedRole(role: Role): role is ProfileType {
  return role === 'trainer' || role === 'studio';
}
