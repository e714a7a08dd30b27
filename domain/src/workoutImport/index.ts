export * from './contracts';
export * from './parseWorkoutHistory';
