export * from './aiFeatures';
export * from './purchases';
export * from './workoutContracts';
