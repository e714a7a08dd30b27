import type { Block, Comment, Like, Post } from '@fuelmark/domain/feed';
import {
  getReportId,
  type Report,
  type ReportTarget,
  type Suspension,
} from '@fuelmark/domain/reports';
import { getCollection, type TypedCollection, type TypedDocument } from '../platform/firestore';

export function getPosts(): TypedCollection<Post> {
  return getCollection('posts');
}

export function getComments(): TypedCollection<Comment> {
  return getCollection('comments');
}

export function getLikes(): TypedCollection<Like> {
  return getCollection('likes');
}

export function getLikeReference(postId: string, userId: string): TypedDocument<Like> {
  return getLikes().doc(`${postId}:${userId}`);
}

export function getBlocks(): TypedCollection<Block> {
  return getCollection('blocks');
}

export function getBlockReference(blockerId: string, blockedId: string): TypedDocument<Block> {
  return getBlocks().doc(`${blockerId}:${blockedId}`);
}

export function getReports(): TypedCollection<Report> {
  return getCollection('reports');
}

export function getReportReference(target: ReportTarget): TypedDocument<Report> {
  return getReports().doc(getReportId(target));
}

export function getSuspensions(): TypedCollection<Suspension> {
  return getCollection('suspensions');
}
