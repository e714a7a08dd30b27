import { HOUR_MS } from '@fuelmark/domain/dates';
import { type AuthorFields, type Block, setBlockContract } from '@fuelmark/domain/feed';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchBlocks } from '../../services/community/feedQueries';
import { useSession } from '../app/useSession';
import type { Loadable } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';

const BLOCKS_KEY = ['blocks'];
/** Only another device's change needs a refetch. */
const BLOCKS_STALE_TIME_MS = HOUR_MS;

export function useBlocksQuery(): Loadable<Block[]> {
  const session = useSession();
  return useQuery({
    queryKey: BLOCKS_KEY,
    queryFn: () => fetchBlocks(session),
    staleTime: BLOCKS_STALE_TIME_MS,
  });
}

/** Loads a predicate that is false for content whose author the user has blocked. */
export function useBlockFilter(): Loadable<(content: AuthorFields) => boolean> {
  const { data: blocks, error, refetch } = useBlocksQuery();
  const isUnblocked = useMemo(() => {
    if (!blocks) return undefined;
    const blockedIds = new Set(blocks.map(({ blockedId }) => blockedId));
    return ({ authorId }: AuthorFields) => !blockedIds.has(authorId);
  }, [blocks]);
  return { data: isUnblocked, error, refetch };
}

export function useSetBlockMutation(): CallableMutation<typeof setBlockContract> {
  return useCallableMutation(setBlockContract, { invalidatedKeys: [BLOCKS_KEY] });
}
