import { parseSettings } from './settings';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_WEBSITE_URL: 'https://example.com',
  EXPO_PUBLIC_TRAINER_PLAN_URL: '',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
};

test('a missing variable fails with its name', () => {
  expect(() => parseSettings({ ...ENVIRONMENT, EXPO_PUBLIC_FIREBASE_APP_ID: undefined })).toThrow(
    'EXPO_PUBLIC_FIREBASE_APP_ID',
  );
});

test('an empty Trainer plan URL hides the link', () => {
  expect(parseSettings(ENVIRONMENT).trainerPlanUrl).toBeNull();
});
