export * from './catalog';
export * from './exercise';
export * from './findExercise';
