// The libraries' native code cannot run in Jest. These mocks return what their sources return.
import * as healthKit from '@kingstinct/react-native-healthkit';
import * as healthConnect from 'react-native-health-connect';
import { healthConnectStore } from './healthConnectStore';
import { healthKitStore } from './healthKitStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  queryStatisticsForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));
jest.mock('react-native-health-connect', () => ({
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  initialize: jest.fn(),
  requestPermission: jest.fn(),
}));

const PERIOD = { start: new Date('2027-01-10T08:00:00Z'), end: new Date('2027-01-11T08:00:00Z') };
const READ_STEPS = { accessType: 'read', recordType: 'Steps' };

describe('Health Connect', () => {
  test('only reading steps is requested', async () => {
    await healthConnectStore.requestStepsAccess();
    expect(healthConnect.requestPermission).toHaveBeenCalledWith([READ_STEPS]);
  });

  test('steps from a phone and a watch are the platform total', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue([READ_STEPS]);
    healthConnect.aggregateRecord.mockResolvedValue({
      COUNT_TOTAL: 4300,
      dataOrigins: ['phone', 'watch'],
    });
    expect(await healthConnectStore.readStepCounts([PERIOD])).toEqual([4300]);
  });

  test('a revoked permission reads as no steps', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue([]);
    healthConnect.aggregateRecord.mockRejectedValue(new Error('SecurityException'));
    expect(await healthConnectStore.readStepCounts([PERIOD])).toEqual([0]);
  });
});

describe('HealthKit', () => {
  test('only reading steps is requested', async () => {
    await healthKitStore.requestStepsAccess();
    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: ['HKQuantityTypeIdentifierStepCount'],
    });
  });

  test('steps from a phone and a watch are the platform total, rounded', async () => {
    healthKit.queryStatisticsForQuantity.mockResolvedValue({
      sumQuantity: { quantity: 4299.6, unit: 'count' },
      sources: [{ name: 'phone' }, { name: 'watch' }],
    });
    expect(await healthKitStore.readStepCounts([PERIOD])).toEqual([4300]);
  });

  test('a period without samples reads as no steps', async () => {
    healthKit.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });
    expect(await healthKitStore.readStepCounts([PERIOD])).toEqual([0]);
  });
});
