import type { Contract } from '@fuelmark/domain/contracts';
import {
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { callFunction } from '../../services/firebase/callFunction';
import { useSession } from '../app/useSession';

export type CallableMutation<Definition extends Contract<z.ZodType, z.ZodType>> = UseMutationResult<
  z.output<Definition['response']>,
  Error,
  z.input<Definition['request']>
>;

interface CallableMutationOptions<Input, Output> extends Omit<
  UseMutationOptions<Output, Error, Input>,
  'mutationFn'
> {
  /** Queries that are refetched before the mutation counts as finished. */
  invalidatedKeys?: readonly QueryKey[];
}

export function useCallableMutation<Request extends z.ZodType, Response extends z.ZodType>(
  contract: Contract<Request, Response>,
  {
    invalidatedKeys = [],
    ...options
  }: CallableMutationOptions<z.input<Request>, z.output<Response>> = {},
): CallableMutation<Contract<Request, Response>> {
  const { functions } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: async (input: z.input<Request>) => {
      const output = await callFunction(functions, contract, input);
      await Promise.all(
        invalidatedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      );
      return output;
    },
  });
}

/** Reads through a callable. The query key is `[contract.name, input]`. */
export function useCallableQuery<Request extends z.ZodType, Response extends z.ZodType>(
  contract: Contract<Request, Response>,
  input: z.input<Request>,
): UseQueryResult<z.output<Response>> {
  const { functions } = useSession();
  return useQuery({
    queryKey: [contract.name, input],
    queryFn: () => callFunction(functions, contract, input),
  });
}
