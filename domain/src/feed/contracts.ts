import { z } from 'zod';
import { defineContract, emptySchema, idSchema } from '../contracts';
import { localDateSchema } from '../dates';
import { mediaKeySchema } from '../media';
import { MAX_FEED_TEXT_LENGTH } from './post';

export const feedTextSchema = z.string().trim().max(MAX_FEED_TEXT_LENGTH);

/** The client makes `id`, so a repeated request creates one post. */
export const createPostContract = defineContract({
  name: 'createPost',
  request: z
    .object({
      id: idSchema,
      text: feedTextSchema,
      photoKey: mediaKeySchema.nullable(),
      workoutLogId: idSchema.nullable(),
      /** The author's current date, on which they must have a workout log. */
      localDate: localDateSchema,
    })
    .refine(({ text, photoKey, workoutLogId }) => text || photoKey || workoutLogId, {
      path: ['text'],
    }),
  response: emptySchema,
});
export type PostRequest = z.infer<typeof createPostContract.request>;

export const deletePostContract = defineContract({
  name: 'deletePost',
  request: z.object({ postId: idSchema }),
  response: emptySchema,
});

export const setLikeContract = defineContract({
  name: 'setLike',
  request: z.object({ postId: idSchema, isLiked: z.boolean() }),
  response: emptySchema,
});

/** The client makes `id`, so a repeated request creates one comment. */
export const createCommentContract = defineContract({
  name: 'createComment',
  request: z.object({ id: idSchema, postId: idSchema, text: feedTextSchema.min(1) }),
  response: emptySchema,
});
export type CommentRequest = z.infer<typeof createCommentContract.request>;

export const deleteCommentContract = defineContract({
  name: 'deleteComment',
  request: z.object({ commentId: idSchema }),
  response: emptySchema,
});

export const setBlockContract = defineContract({
  name: 'setBlock',
  request: z.object({ userId: idSchema, isBlocked: z.boolean() }),
  response: emptySchema,
});
