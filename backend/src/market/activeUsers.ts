export { requireActiveUser } from '../platform/activeUsers';
