export * from './aiFeatures';
export * from './defaultWorkoutRequest';
export * from './listWorkoutSections';
export * from './purchases';
export * from './workoutContracts';
