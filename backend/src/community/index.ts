import {
  createCommentContract,
  createPostContract,
  deleteCommentContract,
  deletePostContract,
  setBlockContract,
  setLikeContract,
} from '@fuelmark/domain/feed';
import {
  resolveReportContract,
  setSuspensionContract,
  submitReportContract,
} from '@fuelmark/domain/reports';
import { onDocumentDeleted } from 'firebase-functions/v2/firestore';
import { defineCallable, type FunctionMap } from '../platform/callable';
import { redactErrors } from '../platform/redactErrors';
import { TRIGGER_OPTIONS } from '../platform/runtimeOptions';
import { blockMember, unblockMember } from './blocks';
import { createComment, deleteComment } from './comments';
import { deletePostReactions } from './deletePostReactions';
import { addLike, removeLike } from './likes';
import { createPost, deletePost } from './posts';
import { resolveReport, submitReport } from './reports';
import { setSuspension } from './suspensions';

const MEMBER = { access: 'member' } as const;
const CONTRIBUTOR = { access: 'contributor' } as const;
const ADMIN = { access: 'admin' } as const;

async function respondEmpty(operation: Promise<void>): Promise<Record<string, never>> {
  await operation;
  return {};
}

export function createCommunityFunctions(): FunctionMap {
  return {
    createPost: defineCallable(createPostContract, CONTRIBUTOR, (call) =>
      respondEmpty(createPost(call)),
    ),
    createComment: defineCallable(createCommentContract, CONTRIBUTOR, (call) =>
      respondEmpty(createComment(call)),
    ),
    setLike: defineCallable(setLikeContract, CONTRIBUTOR, ({ input, user, now }) =>
      respondEmpty(
        input.isLiked ? addLike(user.id, input.postId, now) : removeLike(user.id, input.postId),
      ),
    ),
    submitReport: defineCallable(submitReportContract, CONTRIBUTOR, (call) =>
      respondEmpty(submitReport(call)),
    ),

    deletePost: defineCallable(deletePostContract, MEMBER, ({ input, user }) =>
      respondEmpty(deletePost(user.id, input.postId)),
    ),
    deleteComment: defineCallable(deleteCommentContract, MEMBER, ({ input, user }) =>
      respondEmpty(deleteComment(user.id, input.commentId)),
    ),
    setBlock: defineCallable(setBlockContract, MEMBER, ({ input, user, now }) =>
      respondEmpty(
        input.isBlocked
          ? blockMember(user.id, input.userId, now)
          : unblockMember(user.id, input.userId),
      ),
    ),

    resolveReport: defineCallable(resolveReportContract, ADMIN, (call) =>
      respondEmpty(resolveReport(call)),
    ),
    setSuspension: defineCallable(setSuspensionContract, ADMIN, (call) =>
      respondEmpty(setSuspension(call)),
    ),

    deletePostReactions: onDocumentDeleted(
      { ...TRIGGER_OPTIONS, document: 'posts/{postId}' },
      redactErrors('deletePostReactions', ({ params }) => deletePostReactions(params.postId)),
    ),
  };
}
