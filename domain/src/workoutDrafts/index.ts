export * from './activeWorkout';
export * from './blocks';
export * from './clockText';
export * from './draftExercise';
export * from './draftSet';
export * from './editExercise';
export * from './logForm';
