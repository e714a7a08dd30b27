import { screen } from '@testing-library/react-native';
import {
  attachPhoto,
  expectStored,
  expectText,
  fillField,
  findControl,
  pressControl,
} from '../../support/app';
import { createUser } from '../../support/server';
import { createAuthor, openFeed } from './feedSupport';

const COMPOSE_LABEL = 'Share today’s workout';

async function startPost(text) {
  const user = await createAuthor();
  const device = await openFeed(user);
  await pressControl(COMPOSE_LABEL);
  await fillField('Your post', text);
  return { user, device };
}

test('acceptance check 7: compose is disabled until a workout is logged, then a post succeeds', async () => {
  const user = await createUser();
  await openFeed(user);
  await expectText('Train today to post');
  expect(screen.queryByLabelText(COMPOSE_LABEL)).toBeNull();

  await pressControl('Log workout');
  await fillField('Workout name', 'Morning walk');
  await fillField('Duration', '30');
  await pressControl('Save workout');

  await pressControl(COMPOSE_LABEL);
  await fillField('Your post', 'First one');
  await pressControl('Post');
  expect(await findControl(`Options for ${user.username}’s post`)).toBeOnTheScreen();
});

test('a post shows its photo and its workout', async () => {
  const { user } = await startPost('');
  await attachPhoto();
  await pressControl('Post');
  expect(await findControl(`Photo by ${user.username}`, 'img')).toBeOnTheScreen();
  await expectText(`Walk ${user.username}`);
});

test('a refused post shows the reason and keeps its text', async () => {
  await startPost('Use code LIFT20');
  await pressControl('Post');
  await expectText(/^Discount codes aren’t allowed/);
  expect(screen.getByDisplayValue('Use code LIFT20')).toBeOnTheScreen();
});

test('a refused post leaves no photo on the server', async () => {
  const { user } = await startPost('example.com');
  await attachPhoto();
  await pressControl('Post');
  await expectText(/^Links aren’t allowed/);
  await expectStored(user, 'media', []);
});

test('a corrected post is sent with its photo', async () => {
  const { user } = await startPost('example.com');
  await attachPhoto();
  await pressControl('Post');
  await expectText(/^Links aren’t allowed/);
  await fillField('Your post', 'Done.Next week is a deload');
  await pressControl('Post');
  expect(await findControl(`Photo by ${user.username}`, 'img')).toBeOnTheScreen();
});

test('closing the form asks before it discards text', async () => {
  await startPost('Half a thought');
  await pressControl('Close');
  await expectText('Discard changes?');
});

test('a suspended member is told why they cannot post', async () => {
  await openFeed(await createUser({ isSuspended: true }));
  await expectText(/suspended sharing/);
});
