import type { AccountDataSource } from '../platform/accountDataSource';
import { getClientSubscriptions, getOrders, getReferrals } from './collections';

/** The other party is another user, so an export shows only the times. */
const selectSubscriptionTimes: AccountDataSource['selectExportData'] = ({
  changedAt,
  expiresAt,
}) => ({ changedAt, expiresAt });

/** Referrals and orders are accounting records. They stay, without the trainer. */
export const MARKET_ACCOUNT_DATA: AccountDataSource[] = [
  {
    name: 'referrals',
    getQuery: (userId) => getReferrals().where('trainerId', '==', userId),
    removeDocument: (snapshot) => snapshot.ref.update({ trainerId: null, trainerUsername: null }),
  },
  {
    name: 'referredOrders',
    getQuery: (userId) => getOrders().where('trainerId', '==', userId),
    removeDocument: (snapshot) => snapshot.ref.update({ trainerId: null }),
  },
  {
    name: 'subscriptionsToTrainers',
    getQuery: (userId) => getClientSubscriptions().where('clientId', '==', userId),
    selectExportData: selectSubscriptionTimes,
  },
  {
    name: 'subscriptionsOfClients',
    getQuery: (userId) => getClientSubscriptions().where('trainerId', '==', userId),
    selectExportData: selectSubscriptionTimes,
  },
];
