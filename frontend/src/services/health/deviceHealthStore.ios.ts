export { healthKitStore as deviceHealthStore } from './healthKitStore';
