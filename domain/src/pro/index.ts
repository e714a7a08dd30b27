export * from './aiFeatures';
export * from './defaultWorkoutRequest';
export * from './listDraftSections';
export * from './purchases';
export * from './workoutContracts';
