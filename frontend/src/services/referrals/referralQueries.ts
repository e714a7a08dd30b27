import { CURRENCIES } from '@fuelmark/domain/money';
import type { Earnings, Referral, ReferralState } from '@fuelmark/domain/referrals';
import { orderBy, query, where } from 'firebase/firestore';
import { fetchDocuments, type Firestore, getCollection, type Query } from '../firebase/firestore';

/** Returns one item for each currency in which the trainer has a share. */
export async function fetchEarnings(firestore: Firestore, trainerId: string): Promise<Earnings[]> {
  const earnings = await fetchDocuments(
    getCollection<Earnings>(firestore, `users/${trainerId}/earnings`),
    CURRENCIES.length,
  );
  return earnings.sort(
    (first, second) => CURRENCIES.indexOf(first.id) - CURRENCIES.indexOf(second.id),
  );
}

export function buildTrainerReferralsQuery(
  firestore: Firestore,
  trainerId: string,
): Query<Referral> {
  return query(
    getCollection<Referral>(firestore, 'referrals'),
    where('trainerId', '==', trainerId),
    orderBy('orderedAt', 'desc'),
  );
}

/** Pending shares are grouped by trainer, because that is how they are paid out. */
export function buildReferralsByStateQuery(
  firestore: Firestore,
  state: ReferralState,
): Query<Referral> {
  return query(
    getCollection<Referral>(firestore, 'referrals'),
    where('state', '==', state),
    ...(state === 'pending' ? [orderBy('trainerUsername')] : []),
    orderBy('orderedAt', 'desc'),
  );
}
