import type { AccountDataSource } from '../platform/accountDataSource';
import { getContactRequests, getDirectoryProfiles, getVerificationRequests } from './collections';

/** An export omits the other party's user id. */
export const DIRECTORY_ACCOUNT_DATA: AccountDataSource[] = [
  {
    name: 'directoryProfiles',
    getQuery: (userId) => getDirectoryProfiles().where('id', '==', userId),
  },
  {
    name: 'verificationRequests',
    getQuery: (userId) => getVerificationRequests().where('id', '==', userId),
  },
  {
    name: 'contactRequestsSent',
    getQuery: (userId) => getContactRequests().where('senderId', '==', userId),
    selectExportData: ({ recipientId, ...request }) => request,
  },
  {
    name: 'contactRequestsReceived',
    getQuery: (userId) => getContactRequests().where('recipientId', '==', userId),
    selectExportData: ({ senderId, ...request }) => request,
  },
];
