export * from './additiveForm';
export * from './comparePhrases';
