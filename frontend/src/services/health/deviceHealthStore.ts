export { healthConnectStore as deviceHealthStore } from './healthConnectStore';
