export * from './createConfiguredModel';
export * from './languageModel';
export * from './requestSelection';
