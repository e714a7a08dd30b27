import { setLikeContract } from '@fuelmark/domain/feed';
import { useMutationState } from '@tanstack/react-query';
import type { z } from 'zod';
import { useCallableMutation } from '../data/useCallable';
import type { FeedPost } from './useFeed';

type LikeRequest = z.input<typeof setLikeContract.request>;

const LIKE_MUTATION_KEY = [setLikeContract.name];

interface LikeState {
  isLiked: boolean;
  likeCount: number;
  toggleLike: () => void;
}

/**
 * Applies the user's last request that has not failed on top of `post`. It stays applied after it
 * succeeds, because the response can arrive before the listener's update.
 */
export function useLike(post: FeedPost): LikeState {
  // A scope sends the requests in order, so the last tap wins.
  const { mutate } = useCallableMutation(setLikeContract, {
    mutationKey: LIKE_MUTATION_KEY,
    scope: { id: setLikeContract.name },
  });
  const requests = useMutationState({
    filters: { mutationKey: LIKE_MUTATION_KEY, predicate: ({ state }) => state.status !== 'error' },
    select: ({ state }) => state.variables as LikeRequest | undefined,
  });
  const { isLiked } = requests.findLast((request) => request?.postId === post.id) ?? post;
  return {
    isLiked,
    likeCount: post.likeCount - Number(post.isLiked) + Number(isLiked),
    toggleLike: () => mutate({ postId: post.id, isLiked: !isLiked }),
  };
}
