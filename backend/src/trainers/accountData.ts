import type { AccountDataSource } from '../platform/accountDataSource';
import { getClientLinks, getPrograms } from './collections';

/** Omits the user ids, because one of them is the other party's. */
const selectLinkData: AccountDataSource['selectExportData'] = ({
  trainerUsername,
  clientUsername,
  state,
  sharing,
  sharedFromDate,
  assignment,
  invitedAt,
}) => ({ trainerUsername, clientUsername, state, sharing, sharedFromDate, assignment, invitedAt });

export const TRAINERS_ACCOUNT_DATA: AccountDataSource[] = [
  {
    name: 'linksToTrainers',
    getQuery: (userId) => getClientLinks().where('clientId', '==', userId),
    selectExportData: selectLinkData,
  },
  {
    name: 'linksToClients',
    getQuery: (userId) => getClientLinks().where('trainerId', '==', userId),
    selectExportData: selectLinkData,
  },
  { name: 'programs', getQuery: (userId) => getPrograms().where('trainerId', '==', userId) },
];
