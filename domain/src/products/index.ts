export * from './adminContracts';
export * from './contracts';
export * from './corrections';
export * from './flaggedAdditive';
export * from './product';
export * from './productSearch';
export * from './scanEvents';
export * from './tiers';
