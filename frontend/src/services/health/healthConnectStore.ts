import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthStore, Period } from './healthStore';

/** Aggregates, because summing records counts a step once for the phone and once for a watch. */
async function readStepCount({ start, end }: Period): Promise<number> {
  const aggregate = await aggregateRecord({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: start.toISOString(),
      endTime: end.toISOString(),
    },
  });
  return aggregate.COUNT_TOTAL;
}

export const healthConnectStore: HealthStore = {
  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,

  async requestStepsAccess() {
    await initialize();
    await requestPermission([{ accessType: 'read', recordType: 'Steps' }]);
  },

  async readStepCounts(periods) {
    await initialize();
    const permissions = await getGrantedPermissions();
    const hasAccess = permissions.some(({ recordType }) => recordType === 'Steps');
    return hasAccess ? Promise.all(periods.map(readStepCount)) : periods.map(() => 0);
  },

  openSettings: async () => openHealthConnectSettings(),
};
