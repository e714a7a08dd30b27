import {
  isHealthDataAvailableAsync,
  queryStatisticsForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';
import type { HealthStore, Period } from './healthStore';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const HEALTH_APP_URL = 'x-apple-health://';

/** A statistics query merges sources; summing samples would count phone and watch twice. */
async function readStepCount({ start, end }: Period): Promise<number> {
  const { sumQuantity } = await queryStatisticsForQuantity(STEP_COUNT, ['cumulativeSum'], {
    // strictStartDate assigns a sample that spans midnight to one day only.
    filter: { date: { startDate: start, endDate: end, strictStartDate: true } },
    unit: 'count',
  });
  return Math.round(sumQuantity?.quantity ?? 0);
}

export const healthKitStore: HealthStore = {
  isAvailable: () => isHealthDataAvailableAsync(),

  async requestStepsAccess() {
    await requestAuthorization({ toRead: [STEP_COUNT] });
  },

  readStepCounts: (periods) => Promise.all(periods.map(readStepCount)),

  async openSettings() {
    await openURL(HEALTH_APP_URL);
  },
};
