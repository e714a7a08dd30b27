import type { Contract } from '@fuelmark/domain/contracts';
import { SECOND_MS } from '@fuelmark/domain/dates';
import { type Functions, httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import { sendRequest } from './sendRequest';

/** Added to the server's timeout, for the upload and a cold start. */
const TRANSPORT_SECONDS = 10;

export async function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  functions: Functions,
  contract: Contract<Request, Response>,
  input: z.input<Request>,
): Promise<z.output<Response>> {
  const timeout = (contract.timeoutSeconds + TRANSPORT_SECONDS) * SECOND_MS;
  const invokeCallable = httpsCallable<unknown, z.output<Response>>(functions, contract.name, {
    timeout,
  });
  return (await sendRequest(() => invokeCallable(input), timeout)).data;
}
