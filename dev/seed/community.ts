import { blockMember } from '@fuelmark/backend/src/community/blocks';
import {
  getComments,
  getLikeReference,
  getPosts,
} from '@fuelmark/backend/src/community/collections';
import { submitReport } from '@fuelmark/backend/src/community/reports';
import { setSuspension } from '@fuelmark/backend/src/community/suspensions';
import type { User } from '@fuelmark/domain/accounts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fuelmark/domain/dates';
import { buildAuthorFields, type FeedContent } from '@fuelmark/domain/feed';
import type { ReportReason, ReportTarget } from '@fuelmark/domain/reports';
import { randomUUID } from 'node:crypto';
import { seedUser, type SeedUsers } from './accounts';
import { SAMPLE_POSTS, type SampleContent, type SamplePost } from './feedPosts';
import { seedPhoto } from './media';

const FEED_USERNAMES = [
  'priya_climbs',
  'theo_trail_and_track',
  'ruth_w',
  'shred_boss',
  'omar_swims',
];
const COMMENT_INTERVAL_MS = 6 * MINUTE_MS;

function buildContent(
  { username, text }: SampleContent,
  members: User[],
  createdAt: number,
): FeedContent {
  const author = members.find((member) => member.username === username);
  if (!author) throw new Error(`members has no username=${username}.`);
  return { ...buildAuthorFields(author), id: randomUUID(), text, createdAt };
}

async function seedReports(
  target: ReportTarget,
  members: User[],
  reasons: ReportReason[] = [],
): Promise<void> {
  for (const [index, user] of members.entries()) {
    const reason = reasons[index];
    if (reason)
      await submitReport({ input: { ...target, reason }, user, now: Date.now() - HOUR_MS });
  }
}

/** `members` holds every author. Its first entries give the likes and the reports. */
export async function seedPost(sample: SamplePost, members: User[]): Promise<void> {
  const { photoSvg, workout, comments = [] } = sample;
  const content = buildContent(sample, members, Math.round(Date.now() - sample.hoursAgo * HOUR_MS));
  const { id: postId, createdAt } = content;
  await getPosts()
    .doc(postId)
    .set({
      ...content,
      photoKey: photoSvg ? await seedPhoto(content.authorId, photoSvg, 'members') : null,
      workoutLogId: null,
      workout: workout ? { setCount: 0, volumeKilograms: 0, hasRecord: false, ...workout } : null,
      likeCount: sample.likeCount,
      commentCount: comments.length,
      status: 'visible',
      hiddenReason: null,
    });
  await Promise.all(
    members.slice(0, sample.likeCount).map(({ id: userId }) => {
      const reference = getLikeReference(postId, userId);
      return reference.set({ id: reference.id, postId, userId, createdAt });
    }),
  );
  for (const [index, sampleComment] of comments.entries()) {
    const comment = buildContent(
      sampleComment,
      members,
      createdAt + (index + 1) * COMMENT_INTERVAL_MS,
    );
    await getComments()
      .doc(comment.id)
      .set({ ...comment, postId });
    await seedReports(
      { targetType: 'comment', targetId: comment.id },
      members,
      sampleComment.reportReasons,
    );
  }
  await seedReports({ targetType: 'post', targetId: postId }, members, sample.reportReasons);
}

export async function seedCommunity({
  member,
  pro,
  trainer,
  studio,
  admin,
}: SeedUsers): Promise<void> {
  const feedUsers = await Promise.all(FEED_USERNAMES.map((username) => seedUser(username)));
  const members = [pro, trainer, studio, ...feedUsers, member, admin];
  await Promise.all(SAMPLE_POSTS.map((sample) => seedPost(sample, members)));

  const spammer = await seedUser('detox_deals');
  const now = Date.now() - 3 * DAY_MS;
  await blockMember(member.id, spammer.id, now);
  await setSuspension({ input: { userId: spammer.id, isSuspended: true }, user: admin, now });
}
