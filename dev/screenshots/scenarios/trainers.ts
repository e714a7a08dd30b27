import { getUserReference } from '@fuelmark/backend/src/platform/firestore';
import { getLinkReference } from '@fuelmark/backend/src/trainers/collections';
import type { User } from '@fuelmark/domain/accounts';
import { DAY_MS } from '@fuelmark/domain/dates';
import { seedUser } from '../../seed/accounts';
import { BASE_STRENGTH } from '../../seed/samplePrograms';
import { seedClient, seedInvitation, seedProgram } from '../../seed/trainers';
import { seedLifter } from '../../seed/workouts';
import type { AppDriver, Scenarios } from '../AppDriver';

function seedTrainer(username: string): Promise<User> {
  const entitlements = { pro: null, trainer: { expiresAt: Date.now() + DAY_MS } };
  return seedUser(username, { role: 'trainer', plan: 'trainer', entitlements });
}

async function openDashboard(app: AppDriver, loginName: string): Promise<void> {
  await app.signIn(loginName);
  await app.pressControl('Profile');
  await app.pressControl('Trainer dashboard');
}

export const scenarios: Scenarios = {
  async dashboard(app) {
    await openDashboard(app, 'trainer');
    await app.waitForText('walt_b');
    await app.saveScreenshot('dashboard');
    await app.pressControl('jo_runs');
    await app.waitForText('Full body');
    await app.saveScreenshot('client');
    await app.pressControl(/^Push and pull, /);
    await app.saveScreenshot('client-log');
    await app.pressControl('Back');
    await app.pressControl('Meals', 'radio');
    await app.saveScreenshot('client-meals');
    await app.pressControl('Steps', 'radio');
    await app.saveScreenshot('client-not-shared');
    await app.pressControl('Back');
    await app.pressControl('walt_b');
    await app.pressControl('Steps', 'radio');
    await app.saveScreenshot('client-steps');
    await app.pressControl('Options for walt_b');
    await app.pressControl('Remove client');
    await app.saveScreenshot('client-remove');
    await app.pressControl('Cancel');
    await app.pressControl('Back');
    await app.pressControl('Assign a program to ana_n');
    await app.pressControl('dev_p', 'checkbox');
    await app.saveScreenshot('assign');
    await app.pressControl('Close');
    await app.pressControl('Earnings', 'radio');
    await app.saveScreenshot('dashboard-earnings');
    await app.pressControl('Programs', 'radio');
    await app.saveScreenshot('dashboard-programs');
    await app.pressControl('Base strength');
    await app.waitForText('min a week');
    await app.saveScreenshot('program');
  },

  async builder(app) {
    await seedTrainer('noor_coach');
    await openDashboard(app, 'noor_coach');
    await app.waitForText('No clients yet');
    await app.saveScreenshot('dashboard-empty');
    await app.pressControl('Build a program');
    await app.pressControl('Next');
    await app.saveScreenshot('builder-name');
    await app.fillField('Program name', 'First 5K strength');
    await app.pressControl('Next');
    await app.pressControl('Next');
    await app.saveScreenshot('builder-workouts-empty');
    await app.pressControl('Add a workout');
    await app.fillField('Workout name', 'Legs');
    await app.pressControl('Add exercises');
    await app.fillField('Search exercises', 'goblet');
    await app.pressControl('Goblet squat', 'checkbox');
    await app.fillField('Search exercises', 'back squat');
    await app.pressControl('Barbell back squat', 'checkbox');
    await app.pressControl(/^Add 2/);
    await app.saveScreenshot('builder-workout');
    await app.pressControl('Done');
    await app.saveScreenshot('builder-workouts');
    await app.pressControl('Next');
    await app.pressControl('Day 1 · Rest');
    await app.pressControl('Legs');
    await app.pressControl('Duplicate week');
    await app.pressControl('Duplicate week');
    await app.pressControl('Options for Week 3, day 1');
    await app.saveScreenshot('builder-day-menu');
    await app.pressControl('Copy to other days');
    await app.pressControl('Day 4', 'checkbox');
    await app.saveScreenshot('builder-copy-day');
    await app.pressControl('Copy to 1 day');
    await app.saveScreenshot('builder-weeks');
    await app.pressControl('Next');
    await app.saveScreenshot('builder-review');
    await app.pressControl('Close');
    await app.pressControl('Programs', 'radio');
    await app.saveScreenshot('dashboard-draft');
    await app.pressControl('Invite a client');
    await app.fillField('Their username', 'nobody_here');
    await app.pressControl('Send invitation');
    await app.waitForText('No member has that username.');
    await app.saveScreenshot('invite');
  },

  async unavailable(app) {
    const user = await seedUser('kai_hopeful');
    await openDashboard(app, user.username);
    await app.saveScreenshot('locked');
    await getUserReference(user.id).update({ role: 'trainer' });
    await app.waitForText('Approved');
    await app.saveScreenshot('locked-without-plan');
    await getUserReference(user.id).update({
      'entitlements.trainer': { expiresAt: Date.now() + DAY_MS },
      isSuspended: true,
    });
    await app.waitForText('That didn’t load');
    await app.saveScreenshot('dashboard-error');
    await app.stallRequests('functions');
    await app.pressControl('Retry');
    await app.saveScreenshot('dashboard-loading');
    await app.setOffline(true);
    await app.saveScreenshot('dashboard-offline');
  },

  async longNames(app) {
    const trainer = await seedTrainer('coach_wolfeschlegel');
    const client = await seedUser('maximiliana_woodward');
    const program = await seedProgram(trainer, {
      ...BASE_STRENGTH,
      name: 'Twelve weeks back to running after knee surgery, phase two',
      weeks: Array(12).fill({ workoutIds: Array(7).fill('full') }),
    });
    await seedClient(trainer, client, { dayCount: 14, program, loggedDayIndexes: [14] });
    await openDashboard(app, trainer.username);
    await app.waitForText(client.username);
    await app.saveScreenshot('dashboard-long-names');
    await getLinkReference({ trainerId: trainer.id, clientId: client.id }).delete();
    await app.pressControl(client.username);
    await app.waitForText('No longer your client');
    await app.saveScreenshot('client-ended');
  },

  async assignedWorkout(app) {
    await app.signIn('member');
    await app.pressControl('Train', 'tab');
    await app.waitForText('Today, from maya_k');
    await app.saveScreenshot('train-assigned');
    await app.pressControl(/^Today, from maya_k/);
    await app.saveScreenshot('my-trainer');
    await app.pressControl('Full body');
    await app.saveScreenshot('my-trainer-workout');
    await app.pressControl('Dismiss');
    await app.scrollToText('Stop training with maya_k');
    await app.saveScreenshot('my-trainer-sharing');
  },

  async completedWorkout(app) {
    await app.signIn('walt_b');
    await app.pressControl('Train', 'tab');
    await app.waitForText('Gentle upper body is done');
    await app.saveScreenshot('train-done');
  },

  async invitation(app) {
    await seedInvitation(await seedTrainer('ines_coach'), await seedUser('tom_starts'));
    await app.signIn('tom_starts');
    await app.pressControl('Train', 'tab');
    await app.waitForText('ines_coach wants to coach you');
    await app.saveScreenshot('train-invitation');
    await app.pressControl('ines_coach wants to coach you');
    await app.pressControl('Steps', 'switch');
    await app.saveScreenshot('invitation');
    await app.pressControl('Accept');
    await app.pressControl('Today', 'tab');
    await app.pressControl('Profile');
    await app.pressControl('My trainer');
    await app.saveScreenshot('my-trainer-without-program');
    await app.pressControl('Stop training with ines_coach');
    await app.pressControl('Stop training');
    await app.waitForText('No trainer yet');
    await app.saveScreenshot('my-trainer-empty');
  },

  async programActions(app) {
    const trainer = await seedTrainer('omar_coach');
    await Promise.all([seedLifter(trainer), seedProgram(trainer, BASE_STRENGTH)]);
    await openDashboard(app, trainer.username);
    await app.pressControl('Programs', 'radio');
    await app.pressControl('Base strength');
    await app.pressControl('Program options');
    await app.pressControl('Duplicate');
    await app.saveScreenshot('builder-duplicate');
    await app.pressControl('Next');
    await app.pressControl('Copy a saved workout');
    await app.saveScreenshot('builder-copy-saved');
    await app.pressControl('Upper body');
    await app.pressControl('Done');
    await app.findControl('Options for Upper body').waitFor();
    await app.pressControl('Discard draft');
    await app.waitForText('Draft discarded');
    await app.saveScreenshot('builder-discarded');
    await app.pressControl('Program options');
    await app.pressControl('Delete');
    await app.saveScreenshot('program-delete');
    await app.pressControl('Delete program');
    await app.waitForText('No programs yet');
    await app.saveScreenshot('dashboard-programs-empty');
  },

  async manyClients(app) {
    const trainer = await seedTrainer('busy_coach');
    const program = await seedProgram(trainer, BASE_STRENGTH);
    const usernames = ['ali', 'bea', 'cy', 'dot', 'eli', 'fay'].flatMap((name) =>
      ['bikes', 'hikes', 'rows', 'skis', 'swims'].map((sport) => `${name}_${sport}`),
    );
    await Promise.all(
      usernames.map(async (username, index) =>
        seedClient(trainer, await seedUser(username), { dayCount: index % 9, program }),
      ),
    );
    await openDashboard(app, trainer.username);
    await app.waitForText('Needs a check-in');
    await app.saveScreenshot('dashboard-30-clients');
    await app.findControl('Search clients', 'textbox').pressSequentially('Fay_s');
    await app.saveScreenshot('dashboard-search');
    await app.fillField('Search clients', 'zed');
    await app.waitForText('No client has that name');
    await app.saveScreenshot('dashboard-no-match');
  },

  async inviteFromRequest(app) {
    await openDashboard(app, 'trainer');
    await app.pressControl(/contact requests?$/);
    await app.pressControl('Invite grace_h as a client');
    await app.saveScreenshot('invite-from-request');
    await app.pressControl('Send invitation');
    await app.waitForText('Invitation sent to grace_h');
    await app.saveScreenshot('invite-from-request-sent');
  },
};
