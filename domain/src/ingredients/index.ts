export * from './analyzeIngredients';
export { detectLanguage } from './detectLanguage';
export * from './listedRestrictions';
export { listChangedMatchKeys } from './matchKeys';
export * from './readability';
export * from './scoreProduct';
export * from './spellingQuestions';
