import { MINUTE_MS } from '@fuelmark/domain/dates';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../../store/toast';

/** The `meta` of a mutation whose screen renders the error. Any other failure shows a toast. */
export const INLINE_ERROR = { isErrorInline: true };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, staleTime: MINUTE_MS },
      // Offline, a mutation fails with "Needs connection" instead of waiting unseen.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.isErrorInline) showErrorToast(error);
      },
    }),
  });
}
