import { COMMUNITY_ACCOUNT_DATA } from '../community/accountData';
import { MARKET_ACCOUNT_DATA } from '../market/accountData';
import type { AccountDataSource } from '../platform/accountDataSource';
import { AUDIT_ACCOUNT_DATA } from '../platform/auditLog';
import { DIRECTORY_ACCOUNT_DATA } from '../directory/accountData';
import { PRO_ACCOUNT_DATA } from '../pro/accountData';
import { PRODUCTS_ACCOUNT_DATA } from '../products/accountData';
import { SUPPORT_ACCOUNT_DATA } from '../support/accountData';
import { TRAINERS_ACCOUNT_DATA } from '../trainers/accountData';

export const ACCOUNT_DATA_SOURCES: AccountDataSource[] = [
  ...PRODUCTS_ACCOUNT_DATA,
  ...COMMUNITY_ACCOUNT_DATA,
  ...MARKET_ACCOUNT_DATA,
  ...PRO_ACCOUNT_DATA,
  ...DIRECTORY_ACCOUNT_DATA,
  ...TRAINERS_ACCOUNT_DATA,
  ...SUPPORT_ACCOUNT_DATA,
  ...AUDIT_ACCOUNT_DATA,
];
