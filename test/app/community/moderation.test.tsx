import { setBlockContract } from '@fuelmark/domain/feed';
import {
  expectNoText,
  expectText,
  openAdminTool,
  openFromProfile,
  pressControl,
} from '../../support/app';
import { buildTestReport, HIDDEN } from '../../support/feed';
import { connectClient, createUser, readDocument, writeDocument } from '../../support/server';
import { seedPost } from './feedSupport';

/** Opens the report queue as an admin, with a hidden post at its top. */
async function openQueueWithHiddenPost() {
  const post = await seedPost(await createUser(), HIDDEN);
  const report = buildTestReport(post, ['spam', 'spam', 'spam']);
  await writeDocument(`reports/${report.id}`, report);
  await openAdminTool('Reports');
  return post;
}

test('an admin restores a hidden post, which leaves the queue', async () => {
  const post = await openQueueWithHiddenPost();
  await pressControl(`Restore ${post.authorUsername}’s post`);
  await expectNoText(post.text);
  expect(await readDocument(`posts/${post.id}`)).toMatchObject({ status: 'visible' });
});

test('an admin removes a post after confirming', async () => {
  const post = await openQueueWithHiddenPost();
  await pressControl(`Remove ${post.authorUsername}’s post`);
  await pressControl('Remove');
  await expectNoText(post.text);
  expect(await readDocument(`posts/${post.id}`)).toBeUndefined();
});

test('an admin suspends an author and reinstates them from the Suspended list', async () => {
  const { authorId, authorUsername } = await openQueueWithHiddenPost();
  await pressControl(`Suspend ${authorUsername}`);
  await expectText(`Suspended ${authorUsername}`);
  await pressControl('Suspended', 'radio');
  await pressControl(`Reinstate ${authorUsername}`);
  await expectText(`Reinstated ${authorUsername}`);
  expect(await readDocument(`users/${authorId}`)).toMatchObject({ isSuspended: false });
});

test('a member unblocks someone from Blocked members', async () => {
  const [user, blocked] = [await createUser(), await createUser()];
  const { callFunction } = await connectClient(user);
  await callFunction(setBlockContract, { userId: blocked.id, isBlocked: true });
  await openFromProfile(user, 'Blocked members');
  await pressControl(`Unblock ${blocked.username}`);
  await expectText('No blocked members');
});
