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

export function createCommunityFunctions(): FunctionMap {
  return {
    createPost: defineCallable(createPostContract, { access: 'contributor' }, createPost),
    createComment: defineCallable(createCommentContract, { access: 'contributor' }, createComment),
    setLike: defineCallable(setLikeContract, { access: 'contributor' }, ({ input, user, now }) =>
      input.isLiked ? addLike(user.id, input.postId, now) : removeLike(user.id, input.postId),
    ),
    submitReport: defineCallable(submitReportContract, { access: 'contributor' }, submitReport),

    deletePost: defineCallable(deletePostContract, { access: 'member' }, ({ input, user }) =>
      deletePost(user.id, input.postId),
    ),
    deleteComment: defineCallable(deleteCommentContract, { access: 'member' }, ({ input, user }) =>
      deleteComment(user.id, input.commentId),
    ),
    setBlock: defineCallable(setBlockContract, { access: 'member' }, ({ input, user, now }) =>
      input.isBlocked
        ? blockMember(user.id, input.userId, now)
        : unblockMember(user.id, input.userId),
    ),

    resolveReport: defineCallable(resolveReportContract, { access: 'admin' }, resolveReport),
    setSuspension: defineCallable(setSuspensionContract, { access: 'admin' }, setSuspension),

    deletePostReactions: onDocumentDeleted(
      { ...TRIGGER_OPTIONS, document: 'posts/{postId}' },
      redactErrors('deletePostReactions', ({ params }) => deletePostReactions(params.postId)),
    ),
  };
}
