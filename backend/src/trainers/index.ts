import {
  acceptTrainerContract,
  assignProgramContract,
  deleteProgramContract,
  endClientLinkContract,
  getClientActivityContract,
  getTrainerDashboardContract,
  inviteClientContract,
  saveProgramContract,
  setClientSharingContract,
} from '@fuelmark/domain/trainers';
import { defineCallable, type FunctionMap } from '../platform/callable';
import { acceptTrainer, endClientLink, setClientSharing } from './clientLinks';
import { inviteClient } from './inviteClient';
import { assignProgram, deleteProgram, saveProgram } from './programs';
import { readClientActivity } from './readClientActivity';
import { readDashboard } from './readDashboard';

export function createTrainerFunctions(): FunctionMap {
  return {
    inviteClient: defineCallable(inviteClientContract, { access: 'trainer' }, inviteClient),
    acceptTrainer: defineCallable(acceptTrainerContract, { access: 'member' }, acceptTrainer),
    setClientSharing: defineCallable(
      setClientSharingContract,
      { access: 'member' },
      setClientSharing,
    ),
    endClientLink: defineCallable(endClientLinkContract, { access: 'member' }, endClientLink),
    getTrainerDashboard: defineCallable(
      getTrainerDashboardContract,
      { access: 'trainer' },
      readDashboard,
    ),
    getClientActivity: defineCallable(
      getClientActivityContract,
      { access: 'trainer' },
      readClientActivity,
    ),
    saveProgram: defineCallable(saveProgramContract, { access: 'trainer' }, saveProgram),
    deleteProgram: defineCallable(deleteProgramContract, { access: 'trainer' }, deleteProgram),
    assignProgram: defineCallable(assignProgramContract, { access: 'trainer' }, assignProgram),
  };
}
