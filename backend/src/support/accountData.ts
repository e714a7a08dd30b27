import type { AccountDataSource } from '../platform/accountDataSource';
import { getTickets } from './tickets';

export const SUPPORT_ACCOUNT_DATA: AccountDataSource[] = [
  { name: 'supportTickets', getQuery: (userId) => getTickets().where('userId', '==', userId) },
];
