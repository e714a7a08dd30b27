import { submitReport } from '@fuelmark/backend/src/community/reports';
import { getListings } from '@fuelmark/backend/src/market/collections';
import { getUserCollection } from '@fuelmark/backend/src/platform/firestore';
import type { User } from '@fuelmark/domain/accounts';
import { MINUTE_MS, toLocalDate } from '@fuelmark/domain/dates';
import { EMPTY_SET } from '@fuelmark/domain/workoutDrafts';
import {
  buildLogExerciseFields,
  type LoggedExercise,
  type WorkoutLog,
} from '@fuelmark/domain/workouts';
import { getFirestore } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { seedUser } from '../../seed/accounts';
import { seedPost } from '../../seed/community';
import { KETTLEBELLS_SVG } from '../../seed/feedPhotos';
import type { AppDriver, Scenarios } from '../AppDriver';

const SQUATS: LoggedExercise = {
  exerciseId: 'barbell-back-squat',
  name: 'Barbell back squat',
  tracking: 'loadAndReps',
  sets: Array(5).fill({ ...EMPTY_SET, reps: 5, load: { value: 155, unit: 'lb' } }),
};

async function seedLog(user: User, title: string, exercises: LoggedExercise[]): Promise<void> {
  const reference = getUserCollection<WorkoutLog>(user.id, 'workoutLogs').doc();
  const now = Date.now();
  await reference.set({
    ...buildLogExerciseFields(exercises),
    id: reference.id,
    editedAt: now,
    title,
    date: toLocalDate(now),
    startedAt: now - 40 * MINUTE_MS,
    endedAt: now,
    notes: '',
    workoutId: null,
  });
}

async function reportListing(): Promise<void> {
  const user = await seedUser('label_reader');
  for (const { id } of (await getListings().limit(1).get()).docs) {
    const input = { targetType: 'listing', targetId: id, reason: 'misleading' } as const;
    await submitReport({ input, user, now: Date.now() });
  }
}

/** Empties the collections during `runSteps`, and restores them for the other scenarios. */
async function runWithoutDocuments(paths: string[], runSteps: () => Promise<void>): Promise<void> {
  const snapshots = await Promise.all(paths.map((path) => getFirestore().collection(path).get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  // A document without fields matches no query, and unlike a deletion it runs no trigger.
  await Promise.all(documents.map(({ ref }) => ref.set({})));
  try {
    await runSteps();
  } finally {
    await Promise.all(documents.map((document) => document.ref.set(document.data())));
  }
}

async function openFeed(app: AppDriver, loginName: string): Promise<void> {
  await app.signIn(loginName);
  await app.pressControl('Feed', 'tab');
}

async function openReports(app: AppDriver): Promise<void> {
  await app.pressControl('Profile');
  await app.pressControl('Moderation');
  await app.pressControl('Reports');
}

export const scenarios: Scenarios = {
  async feed(app) {
    await openFeed(app, 'empty');
    await app.pressControl(/^Like maya_k’s post/, 'checkbox');
    await app.saveScreenshot('feed');
    await app.pressControl(/^Like maya_k’s post/, 'checkbox');
    await app.scrollToText('Long trail run');
    const author = await seedUser('early_rower');
    await seedPost(
      { username: author.username, text: '5,000 m before breakfast.', hoursAgo: 0.4, likeCount: 0 },
      [author],
    );
    await app.waitForText('New posts');
    await app.saveScreenshot('feed-new-posts');
    await app.pressControl('Options for theo_trail_and_track’s post');
    await app.saveScreenshot('post-menu');
    await app.pressControl('Report post');
    await app.pressControl('Sales pitch or MLM', 'radio');
    await app.saveScreenshot('report');
    await app.pressControl('Dismiss');
    await app.pressControl('New posts');
    await app.waitForText('5,000 m');
    await app.setOffline(true);
    await app.saveScreenshot('feed-connection-lost');
  },

  async comments(app) {
    await openFeed(app, 'member');
    await app.pressControl(/^Comment on maya_k’s post/);
    await app.waitForText('Belt or no belt?');
    await app.saveScreenshot('post');
    await app.fillField('Add a comment', 'The belt I use is at example.com, have a look');
    await app.pressControl('Send comment');
    await app.waitForText('Links aren’t allowed');
    await app.saveScreenshot('comment-refused');
  },

  async compose(app) {
    const user = await seedUser('lena_squats');
    await seedLog(user, 'Morning walk', []);
    await seedLog(user, 'Squat day', [SQUATS]);
    await openFeed(app, user.username);
    await app.pressControl('Share today’s workout');
    await app.saveScreenshot('compose');
    await app.fillField('Your post', 'Five by five, done. Use code LENA20 for my shaker.');
    await app.pressControl('Add a photo');
    const buffer = await sharp(Buffer.from(KETTLEBELLS_SVG)).jpeg().toBuffer();
    await app.pickFile('Choose from library', { name: 'gym.jpg', mimeType: 'image/jpeg', buffer });
    await app.findControl('Remove photo').waitFor();
    await app.pressControl('Post');
    await app.waitForText('Discount codes aren’t allowed');
    await app.saveScreenshot('compose-refused');
    await app.fillField('Your post', 'Five by five, done.');
    await app.pressControl('Post');
    await app.findControl('Photo by lena_squats', 'img').waitFor();
    await app.saveScreenshot('feed-own-post');
    await app.pressControl('Options for lena_squats’s post');
    await app.pressControl('Delete post');
    await app.saveScreenshot('delete-post');
    await app.pressControl('Delete post');
    await app.waitForText('Post deleted');
  },

  async hiddenPost(app) {
    await openFeed(app, 'shred_boss');
    await app.waitForText('Heavy pull day');
    await app.saveScreenshot('feed-hidden-post');
    await app.pressControl('View');
    await app.waitForText('No comments yet');
    await app.saveScreenshot('post-hidden');
    await runWithoutDocuments(['posts'], async () => {
      await app.waitForText('This post isn’t available');
      await app.saveScreenshot('post-unavailable');
    });
  },

  async unreachable(app) {
    await app.signIn('detox_deals');
    await app.findControl('Feed', 'tab').waitFor();
    await app.stallRequests('firestore');
    await app.pressControl('Feed', 'tab');
    await app.saveScreenshot('feed-loading-suspended');
    await app.setOffline(true);
    await app.saveScreenshot('feed-offline');
  },

  async blocks(app) {
    await app.signIn('member');
    await app.pressControl('Profile');
    await app.pressControl('Blocked members');
    await app.waitForText('detox_deals');
    await app.saveScreenshot('blocked-members');
  },

  async reports(app) {
    await reportListing();
    await app.signIn('admin');
    await openReports(app);
    await app.waitForText('Be your own boss');
    await app.saveScreenshot('reports');
    await app.pressControl('Remove shred_boss’s post');
    await app.saveScreenshot('reports-remove');
    await app.pressControl('Cancel');
    // The list renders the last card only when the one before it is in view.
    await app.scrollToText('Dangerous advice or claims');
    await app.scrollToText('View listing');
    await app.saveScreenshot('reports-listing');
    await app.pressControl('Suspended', 'radio');
    await app.waitForText('detox_deals');
    await app.saveScreenshot('suspended');
  },

  async empty(app) {
    await runWithoutDocuments(['posts', 'reports', 'suspensions'], async () => {
      await openFeed(app, 'admin');
      await app.waitForText('No posts this week');
      await app.saveScreenshot('feed-empty');
      await app.pressControl('Today', 'tab');
      await app.pressControl('Profile');
      await app.pressControl('Blocked members');
      await app.saveScreenshot('blocked-members-empty');
      await app.pressControl('Back');
      await app.pressControl('Back');
      await openReports(app);
      await app.waitForText('No open reports');
      await app.saveScreenshot('reports-empty');
      await app.pressControl('Suspended', 'radio');
      await app.waitForText('Nobody is suspended');
      await app.saveScreenshot('suspended-empty');
    });
  },
};
