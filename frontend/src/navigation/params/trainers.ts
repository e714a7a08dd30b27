export type TrainersParams = {
  TrainerDashboard: undefined;
  InviteClient: { username?: string };
  MyTrainer: undefined;
};
