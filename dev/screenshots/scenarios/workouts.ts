import { buildStrongExport, STRONG_HEADER } from '../../../test/support/workoutExports';
import { seedUser } from '../../seed/accounts';
import { seedLifter } from '../../seed/workouts';
import type { AppDriver, Scenarios } from '../AppDriver';

async function openTrain(app: AppDriver, loginName: string): Promise<void> {
  await app.signIn(loginName);
  await app.pressControl('Train', 'tab');
}

async function pickCsvFile(app: AppDriver, text: string): Promise<void> {
  await app.pickFile('Choose CSV file', {
    name: 'strong.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

export const scenarios: Scenarios = {
  async history(app) {
    await openTrain(app, 'pro');
    await app.waitForText('This week');
    await app.saveScreenshot('train');
    await app.pressControl('Upper body, Yesterday');
    await app.saveScreenshot('log');
    await app.pressControl('Barbell bench press');
    await app.saveScreenshot('exercise-progress');
    await app.pressControl('Back');
    await app.pressControl('Workout options');
    await app.pressControl('Edit workout');
    await app.saveScreenshot('log-edit');
    await app.pressControl('Close');
    await app.pressControl('Back');
    await app.pressControl('Calendar');
    await app.pressControl(/, logged$/);
    await app.saveScreenshot('calendar');
    await app.pressControl('Back');
    await app.pressControl('Progress');
    await app.saveScreenshot('progress');
    await app.pressControl('Units and tools');
    await app.saveScreenshot('progress-tools');
  },

  async activeWorkout(app) {
    await seedLifter(await seedUser('kit_squats'));
    await openTrain(app, 'kit_squats');
    await app.pressControl('Saved workouts');
    await app.pressControl('Start Legs and core');
    await app.fillField('Barbell back squat set 1 weight', '205');
    await app.pressControl('Barbell back squat set 1', 'checkbox');
    await app.pressControl('Barbell back squat set 2', 'checkbox');
    await app.saveScreenshot('active');
    await app.pressControl('Options for Barbell back squat');
    await app.saveScreenshot('active-menu');
    await app.pressControl('Plate calculator');
    await app.saveScreenshot('active-plates');
    await app.pressControl('Dismiss');
    await app.pressControl('Barbell back squat set 3', 'checkbox');
    await app.pressControl('Barbell back squat set 4', 'checkbox');
    await app.pressControl('Dumbbell hip thrust');
    await app.pressControl('Side plank');
    await app.pressControl('Start Side plank set 1');
    await app.saveScreenshot('active-countdown');
    await app.pressControl('Minimize');
    await app.pressControl('Start Upper body');
    await app.saveScreenshot('active-conflict');
    await app.pressControl('Resume it');
    await app.pressControl('Minimize');
    await app.pressControl('Back');
    await app.setOffline(true);
    await app.saveScreenshot('train-offline-resume');
    await app.pressControl('Resume Legs and core');
    await app.pressControl('Finish');
    await app.saveScreenshot('active-finish');
    await app.pressControl('Finish workout');
    await app.waitForText('Workout complete');
    await app.saveScreenshot('summary');
    await app.setOffline(false);
    await app.pressControl('Post to feed');
    await app.saveScreenshot('summary-post');
  },

  async savedWorkouts(app) {
    await openTrain(app, 'pro');
    await app.pressControl('Saved workouts');
    await app.saveScreenshot('saved');
    await app.pressControl('Legs and core');
    await app.saveScreenshot('saved-detail');
    await app.pressControl('Workout options');
    await app.pressControl('Edit workout');
    await app.saveScreenshot('saved-edit');
    await app.pressControl('Dumbbell hip thrust');
    await app.saveScreenshot('saved-edit-block');
    await app.pressControl('Dismiss');
    await app.pressControl('Add exercises');
    await app.pressControl('Reverse lunge', 'checkbox');
    await app.saveScreenshot('picker');
    await app.pressControl('How to do Reverse lunge');
    await app.saveScreenshot('picker-guide');
  },

  async firstWorkout(app) {
    await seedUser('lee_starts');
    await openTrain(app, 'lee_starts');
    await app.waitForText('No workouts yet');
    await app.saveScreenshot('train-empty');
    await app.pressControl('Progress');
    await app.saveScreenshot('progress-empty');
    await app.pressControl('Back');
    await app.pressControl('Saved workouts');
    await app.saveScreenshot('saved-empty');
    await app.pressControl('Back');
    await app.pressControl('Log workout');
    await app.pressControl('Save workout');
    await app.saveScreenshot('log-new-error');
    await app.pressControl('Close');
    await app.pressControl('Start workout');
    await app.saveScreenshot('active-empty');
    await app.pressControl('Add exercises');
    const name = 'Half-kneeling single-arm landmine press with a pause';
    await app.fillField('Search exercises', name);
    await app.saveScreenshot('picker-empty');
    await app.pressControl('New exercise');
    await app.saveScreenshot('picker-custom');
    await app.pressControl('Save exercise');
    await app.fillField('Search exercises', 'rowing');
    await app.pressControl('Rowing machine', 'checkbox');
    await app.pressControl('Add 2 exercises');
    await app.fillField(`${name} set 1 weight`, '6.2.5');
    await app.saveScreenshot('active-long-name-error');
  },

  async loading(app) {
    await app.signIn('empty');
    await app.findControl('Train', 'tab').waitFor();
    await app.stallRequests('firestore');
    await app.pressControl('Train', 'tab');
    await app.saveScreenshot('train-loading');
    await app.findControl('Retry').waitFor();
    await app.saveScreenshot('train-error');
  },

  async importHistory(app) {
    await seedUser('rae_imports');
    await openTrain(app, 'rae_imports');
    await app.pressControl('Import from Strong or Hevy');
    await pickCsvFile(
      app,
      `${STRONG_HEADER}\n2026-03-02 18:00:00,Legs,50m,Squat (Barbell),1,heavy,5`,
    );
    await app.waitForText(/Nothing was imported/);
    await app.saveScreenshot('import-error');
    await pickCsvFile(app, buildStrongExport(12));
    await app.pressControl('lb', 'radio');
    await app.saveScreenshot('import-preview');
    await app.pressControl('Import 12 workouts');
    await app.waitForText('12 workouts imported');
    await app.saveScreenshot('import-done');
  },
};
