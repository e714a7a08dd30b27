import type {
  ContactRequest,
  DirectoryProfile,
  VerificationRequest,
} from '@fuelmark/domain/directory';
import { getCollection, type TypedCollection } from '../platform/firestore';

export function getDirectoryProfiles(): TypedCollection<DirectoryProfile> {
  return getCollection('directoryProfiles');
}

export function getVerificationRequests(): TypedCollection<VerificationRequest> {
  return getCollection('verificationRequests');
}

export function getContactRequests(): TypedCollection<ContactRequest> {
  return getCollection('contactRequests');
}
