import type { TrainersParams } from '../../navigation/params/trainers';
import type { ScreenRegistry } from '../../navigation/routes';
import { ProgramBuilderScreen } from './builder/ProgramBuilderScreen';
import { ProgramWorkoutScreen } from './builder/ProgramWorkoutScreen';
import { ClientDetailScreen } from './clients/ClientDetailScreen';
import { ClientLogScreen } from './clients/ClientLogScreen';
import { InviteClientScreen } from './clients/InviteClientScreen';
import { TrainerDashboardScreen } from './dashboard/TrainerDashboardScreen';
import { MyTrainerScreen } from './myTrainer/MyTrainerScreen';
import { TrainerInvitationScreen } from './myTrainer/TrainerInvitationScreen';
import { AssignProgramScreen } from './programs/AssignProgramScreen';
import { ProgramScreen } from './programs/ProgramScreen';

export const TRAINERS_SCREENS: ScreenRegistry<TrainersParams> = {
  TrainerDashboard: { getComponent: () => TrainerDashboardScreen },
  InviteClient: { getComponent: () => InviteClientScreen },
  ClientDetail: { getComponent: () => ClientDetailScreen },
  ClientLog: { getComponent: () => ClientLogScreen },
  Program: { getComponent: () => ProgramScreen },
  ProgramBuilder: { getComponent: () => ProgramBuilderScreen, isModal: true },
  ProgramWorkout: { getComponent: () => ProgramWorkoutScreen },
  AssignProgram: { getComponent: () => AssignProgramScreen, isModal: true },
  MyTrainer: { getComponent: () => MyTrainerScreen },
  TrainerInvitation: { getComponent: () => TrainerInvitationScreen },
};
