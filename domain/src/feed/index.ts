export * from './contracts';
export * from './post';
export * from './promotions';
export * from './workoutSummary';
