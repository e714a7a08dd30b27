import type { AccountDataSource } from '../platform/accountDataSource';
import { getPurchaseClaims } from './purchases';

/** Deleting a claim lets a new account restore the subscription. */
export const PRO_ACCOUNT_DATA: AccountDataSource[] = [
  { name: 'purchases', getQuery: (userId) => getPurchaseClaims().where('userId', '==', userId) },
];
