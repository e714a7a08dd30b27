import type { FeedContent, Post } from '@fuelmark/domain/feed';
import type { ReportedContent, ReportTarget } from '@fuelmark/domain/reports';
import type { Transaction } from 'firebase-admin/firestore';
import { getListings } from '../market/collections';
import { deleteListing } from '../market/listings';
import { getComments, getPosts } from './collections';
import { removeComment } from './comments';
import { removePost } from './posts';

/** A reported document, as read in one transaction. */
interface TargetDocument {
  content: ReportedContent;
  /** May read, so call it before the transaction's other writes. */
  removeTarget: () => unknown;
}

type TargetReader = (transaction: Transaction, id: string) => Promise<TargetDocument | null>;

function getAuthor({ authorId, authorUsername }: FeedContent): ReportedContent['author'] {
  return { id: authorId, username: authorUsername };
}

/** Includes the workout's title, which the author also wrote. */
function getPostText({ text, workout }: Post): string {
  return [text, workout?.title].filter(Boolean).join('\n');
}

const TARGET_READERS: Record<ReportTarget['targetType'], TargetReader> = {
  async post(transaction, id) {
    const post = (await transaction.get(getPosts().doc(id))).data();
    if (!post) return null;
    return {
      content: { text: getPostText(post), photoKey: post.photoKey, author: getAuthor(post) },
      removeTarget: () => removePost(transaction, post),
    };
  },
  async comment(transaction, id) {
    const comment = (await transaction.get(getComments().doc(id))).data();
    if (!comment) return null;
    return {
      content: { text: comment.text, photoKey: null, author: getAuthor(comment) },
      removeTarget: () => removeComment(transaction, comment),
    };
  },
  async listing(transaction, id) {
    const listing = (await transaction.get(getListings().doc(id))).data();
    if (!listing) return null;
    return {
      content: { text: `${listing.brand} ${listing.name}`.trim(), photoKey: null, author: null },
      removeTarget: () => deleteListing(transaction, listing),
    };
  },
};

export function readTarget(
  transaction: Transaction,
  { targetType, targetId }: ReportTarget,
): Promise<TargetDocument | null> {
  return TARGET_READERS[targetType](transaction, targetId);
}
