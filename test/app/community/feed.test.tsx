import { DAY_MS, MINUTE_MS } from '@fuelmark/domain/dates';
import { FEED_PAGE_SIZE, FEED_WINDOW_MS } from '@fuelmark/domain/feed';
import { watchFeedPage } from '@fuelmark/frontend/src/services/community/feedQueries';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  expectDocument,
  expectNoText,
  expectText,
  fillField,
  findControl,
  launchAsNewUser,
  pressControl,
} from '../../support/app';
import { buildTestComment, HIDDEN } from '../../support/feed';
import {
  connectClient,
  createUser,
  readDocument,
  updateDocument,
  writeDocument,
} from '../../support/server';
import { openFeed, openFeedWithPost, seedPost } from './feedSupport';

const getLikeLabel = ({ authorUsername }, likes) => `Like ${authorUsername}’s post, ${likes}`;
const openMenu = ({ authorUsername }) => pressControl(`Options for ${authorUsername}’s post`);
const openComments = ({ authorUsername }) =>
  pressControl(`Comment on ${authorUsername}’s post, 0 comments`);

const expectLikeCount = ({ id }, likeCount) => expectDocument(`posts/${id}`, { likeCount });

async function sendComment(post, text) {
  await openComments(post);
  await fillField('Add a comment', text);
  await pressControl('Send comment');
}

/** Scrolls the list that contains `element` to the end of the items it has loaded. */
function scrollToEnd(element) {
  fireEvent.scroll(element, { nativeEvent: { contentOffset: { x: 0, y: 100_000 } } });
}

describe('the list', () => {
  test('a page holds only posts of the last 7 days', async () => {
    const user = await createUser();
    const windowStart = Date.now() - FEED_WINDOW_MS;
    const recent = await seedPost(user, { createdAt: windowStart + 600_000 });
    await seedPost(user, { createdAt: windowStart - 1 });
    const viewer = { userId: user.id, firestore: (await connectClient(user)).firestore };
    let unsubscribe;
    const posts = await new Promise((onData, onError) => {
      const page = { maxCreatedAt: recent.createdAt, cursor: null };
      unsubscribe = watchFeedPage(viewer, page, { onData, onError });
    });
    unsubscribe();
    expect(posts.filter(({ authorId }) => authorId === user.id)).toMatchObject([recent]);
  });

  test('scrolling loads the posts after the first page', async () => {
    const author = await createUser();
    // These are a day old, so that the posts of concurrent tests stay on the first page.
    const createdAt = Date.now() - DAY_MS;
    await Promise.all(
      Array.from({ length: 2 * FEED_PAGE_SIZE }, () => seedPost(author, { createdAt })),
    );
    const oldest = await seedPost(author, {
      createdAt: Date.now() - FEED_WINDOW_MS + 5 * MINUTE_MS,
    });
    await openFeed(await createUser());
    const listHeader = await screen.findByText('Train today to post');
    await screen.findAllByText(/^Post /);
    expect(screen.queryByText(oldest.text)).toBeNull();
    await waitFor(
      () => {
        scrollToEnd(listHeader);
        expect(screen.getByText(oldest.text)).toBeOnTheScreen();
      },
      { interval: 500 },
    );
  });

  test('another member’s new post waits behind New posts', async () => {
    const { author, post } = await openFeedWithPost();
    await expectText(post.text);
    const newPost = await seedPost(author);
    // This later write shows that the app has received newPost.
    await updateDocument(`posts/${post.id}`, { likeCount: 2 });
    await findControl(getLikeLabel(post, '2 likes'), 'checkbox');
    expect(screen.queryByText(newPost.text)).toBeNull();
    await pressControl('New posts');
    await expectText(newPost.text);
  });

  test('a post leaves the list when it is hidden', async () => {
    const { post } = await openFeedWithPost();
    await expectText(post.text);
    await updateDocument(`posts/${post.id}`, HIDDEN);
    await expectNoText(post.text);
  });

  test('the author of a hidden post sees why', async () => {
    const author = await createUser();
    await seedPost(author, HIDDEN);
    await openFeed(author);
    await expectText(/hidden until a moderator reviews it. Reported for: Spam/);
  });

  test('offline it says Needs connection, and loads on reconnection', async () => {
    const post = await seedPost(await createUser());
    const { device } = await launchAsNewUser();
    device.network.setOnline(false);
    await pressControl('Feed', 'tab');
    await expectText('Needs connection');
    expect(screen.queryByText('No posts this week')).toBeNull();
    device.network.setOnline(true);
    await expectText(post.text);
  });
});

describe('likes', () => {
  test('a like is still shown after a restart', async () => {
    const { user, post } = await openFeedWithPost();
    await pressControl(getLikeLabel(post, '0 likes'), 'checkbox');
    await expectLikeCount(post, 1);
    await openFeed(user);
    expect(await findControl(getLikeLabel(post, '1 like'), 'checkbox')).toBeChecked();
  });

  test('a second tap removes the like', async () => {
    const { post } = await openFeedWithPost();
    await pressControl(getLikeLabel(post, '0 likes'), 'checkbox');
    await expectLikeCount(post, 1);
    await pressControl(getLikeLabel(post, '1 like'), 'checkbox');
    await expectLikeCount(post, 0);
  });

  test('a failed like is rolled back', async () => {
    const { user, post } = await openFeedWithPost();
    await updateDocument(`users/${user.id}`, { isSuspended: true });
    await pressControl(getLikeLabel(post, '0 likes'), 'checkbox');
    // One is the notice above the list, and the other is the toast.
    await waitFor(() => expect(screen.getAllByText(/suspended sharing/).length).toBe(2));
    expect(await findControl(getLikeLabel(post, '0 likes'), 'checkbox')).not.toBeChecked();
  });
});

describe('comments', () => {
  test('a comment appears under the post and raises its count', async () => {
    const { post } = await openFeedWithPost();
    await sendComment(post, 'Strong work');
    await expectText('Strong work');
    await findControl(`Comment on ${post.authorUsername}’s post, 1 comment`);
  });

  test('a refused comment shows the reason and keeps its text', async () => {
    const { post } = await openFeedWithPost();
    await sendComment(post, 'See example.com');
    await expectText(/^Links aren’t allowed/);
    expect(screen.getByDisplayValue('See example.com')).toBeOnTheScreen();
  });

  test('a member deletes their own comment', async () => {
    const { user, post } = await openFeedWithPost();
    await sendComment(post, 'Wrong post');
    await pressControl(`Options for ${user.username}’s comment`);
    await pressControl('Delete comment');
    await expectText('Delete this comment?');
    await pressControl('Delete comment');
    await expectText('No comments yet');
  });

  test('Show earlier comments loads the previous page', async () => {
    const { author, post } = await openFeedWithPost();
    const comments = Array.from({ length: FEED_PAGE_SIZE + 1 }, (_, index) => ({
      ...buildTestComment(author, post.id),
      createdAt: post.createdAt + index,
    }));
    await Promise.all(comments.map((comment) => writeDocument(`comments/${comment.id}`, comment)));
    await openComments(post);
    await pressControl('Show earlier comments');
    await expectText(comments[0].text);
  });

  test('an open post becomes unavailable when it is hidden', async () => {
    const { post } = await openFeedWithPost();
    await openComments(post);
    await expectText('No comments yet');
    await updateDocument(`posts/${post.id}`, HIDDEN);
    await expectText('This post isn’t available');
  });
});

describe('the menu', () => {
  test('a report is stored with its reason', async () => {
    const { post } = await openFeedWithPost();
    await openMenu(post);
    await pressControl('Report post');
    await pressControl('Sales pitch or MLM', 'radio');
    await pressControl('Send report');
    await expectText(/^Report sent/);
    expect(await readDocument(`reports/post:${post.id}`)).toMatchObject({
      reasons: ['salesPitch'],
    });
  });

  test('blocking hides a member’s posts until Undo', async () => {
    const { post } = await openFeedWithPost();
    await openMenu(post);
    await pressControl(`Block ${post.authorUsername}`);
    await expectNoText(post.text);
    await pressControl('Undo');
    await expectText(post.text);
  });

  test('an author deletes their post after confirming', async () => {
    const author = await createUser();
    const post = await seedPost(author);
    await openFeed(author);
    await openMenu(post);
    await pressControl('Delete post');
    await expectText('Delete this post?');
    await pressControl('Delete post');
    await expectNoText(post.text);
  });
});
