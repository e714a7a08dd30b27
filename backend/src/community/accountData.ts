import { FieldValue } from 'firebase-admin/firestore';
import type { AccountDataSource } from '../platform/accountDataSource';
import {
  getBlocks,
  getComments,
  getLikes,
  getPosts,
  getReports,
  getSuspensions,
} from './collections';
import { deleteComment } from './comments';
import { removeLike } from './likes';
import { deletePost } from './posts';

/** A report about the user's content is deleted with that content. */
export const COMMUNITY_ACCOUNT_DATA: AccountDataSource[] = [
  {
    name: 'likes',
    getQuery: (userId) => getLikes().where('userId', '==', userId),
    removeDocument: (snapshot, userId) => removeLike(userId, snapshot.get('postId')),
  },
  {
    name: 'comments',
    getQuery: (userId) => getComments().where('authorId', '==', userId),
    removeDocument: ({ id }, userId) => deleteComment(userId, id),
  },
  {
    name: 'posts',
    getQuery: (userId) => getPosts().where('authorId', '==', userId),
    removeDocument: ({ id }, userId) => deletePost(userId, id),
  },
  {
    name: 'blockedMembers',
    getQuery: (userId) => getBlocks().where('blockerId', '==', userId),
    selectExportData: ({ blockedUsername, createdAt }) => ({ blockedUsername, createdAt }),
  },
  {
    name: 'blocksReceived',
    getQuery: (userId) => getBlocks().where('blockedId', '==', userId),
    isExcludedFromExport: true,
  },
  {
    name: 'reportsSent',
    getQuery: (userId) => getReports().where('reporterIds', 'array-contains', userId),
    selectExportData: ({ targetType, targetId }) => ({ targetType, targetId }),
    removeDocument: ({ ref }, userId) =>
      ref.update({ reporterIds: FieldValue.arrayRemove(userId) }),
  },
  {
    name: 'suspensions',
    getQuery: (userId) => getSuspensions().where('id', '==', userId),
  },
];
