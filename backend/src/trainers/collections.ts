import { AppError } from '@fuelmark/domain/errors';
import type { Program } from '@fuelmark/domain/programs';
import {
  type ActiveClientLink,
  type ClientLink,
  getClientLinkId,
  isActiveLink,
  type LinkParties,
  OPEN_LINK_STATES,
} from '@fuelmark/domain/trainers';
import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { getCollection, type TypedCollection, type TypedDocument } from '../platform/firestore';

export function getPrograms(): TypedCollection<Program> {
  return getCollection('programs');
}

export function getClientLinks(): TypedCollection<ClientLink> {
  return getCollection('clientLinks');
}

export function getLinkReference(parties: LinkParties): TypedDocument<ClientLink> {
  return getClientLinks().doc(getClientLinkId(parties));
}

export function buildOpenLinksQuery(trainerId: string): Query<ClientLink> {
  return getClientLinks()
    .where('trainerId', '==', trainerId)
    .where('state', 'in', OPEN_LINK_STATES);
}

export function requireActiveLink(snapshot: DocumentSnapshot<ClientLink>): ActiveClientLink {
  const link = snapshot.data();
  if (!link || !isActiveLink(link)) {
    throw new AppError(
      'clientLinkInactive',
      'The client link is missing or its state is not active.',
    );
  }
  return link;
}
