import type { AccountDataSource } from '../platform/accountDataSource';
import { getCorrections, getProductCreators } from './collections';

/** Deleting these documents leaves the user's products in place, without the creator link. */
export const PRODUCTS_ACCOUNT_DATA: AccountDataSource[] = [
  {
    name: 'createdProducts',
    getQuery: (userId) => getProductCreators().where('createdBy', '==', userId),
  },
  {
    name: 'productCorrections',
    getQuery: (userId) => getCorrections().where('reporterId', '==', userId),
  },
];
