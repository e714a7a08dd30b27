import { openTab } from '../../support/app';
import { buildTestPost } from '../../support/feed';
import { createUser, writeDocument } from '../../support/server';
import { buildTestLog } from '../../support/workouts';

export async function seedPost(author, overrides = {}) {
  const post = buildTestPost(author, overrides);
  await writeDocument(`posts/${post.id}`, post);
  return post;
}

/** Creates a user who has logged a workout today. */
export async function createAuthor() {
  const user = await createUser();
  const log = buildTestLog({ title: `Walk ${user.username}` });
  await writeDocument(`users/${user.id}/workoutLogs/${log.id}`, log);
  return user;
}

export const openFeed = (user) => openTab(user, 'Feed');

/** Opens the feed as a new member, after another new member has posted. */
export async function openFeedWithPost(overrides = {}) {
  const [user, author] = [await createUser(), await createUser()];
  const post = await seedPost(author, overrides);
  return { user, author, post, device: await openFeed(user) };
}
