import type { User } from '@fuelmark/domain/accounts';
import type { Contract } from '@fuelmark/domain/contracts';
import { AppError, ERROR_CODES } from '@fuelmark/domain/errors';
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/v2/https';
import { z } from 'zod';
import { type AccessLevel, authorizeUser } from './access';
import { triggerDeletionPage } from './deletionJobs';
import { getUserReference } from './firestore';
import { logError } from './logError';
import { RUNTIME_OPTIONS } from './runtimeOptions';

/** An invalid array has one issue for each of its items. */
const MAX_REPORTED_ISSUE_COUNT = 5;

export type Callable = CallableFunction<unknown, Promise<unknown>>;

/** Deployable functions by name. A callable's key must equal its contract's name. */
export type FunctionMap = Record<string, object>;

type AuthData = NonNullable<CallableRequest['auth']>;

/** The handler of a contract with `emptySchema` as its response returns nothing. */
type HandlerResult<Response extends z.ZodType> =
  z.output<Response> extends Record<string, never> ? void : z.output<Response>;

export interface CallContext<Input> {
  input: Input;
  user: User;
  now: number;
}

export interface PublicCallContext<Input> {
  input: Input;
  auth: AuthData | undefined;
  now: number;
}

export function requireAuth(auth: AuthData | undefined): AuthData {
  if (!auth) throw new AppError('signInRequired', 'The request has no ID token.');
  return auth;
}

function parseInput<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw new AppError('invalidInput', z.prettifyError({ issues }));
}

function toHttpsError(functionName: string, error: unknown): HttpsError {
  if (error instanceof AppError) {
    const { reason, parameters } = error;
    return new HttpsError(ERROR_CODES[reason], error.message, { reason, parameters });
  }
  logError(functionName, error);
  return new HttpsError('internal', `${functionName} failed.`, { reason: 'internal' });
}

function createCallable(
  { name, timeoutSeconds }: Contract<z.ZodType, z.ZodType>,
  options: CallableOptions,
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
): Callable {
  return onCall({ ...RUNTIME_OPTIONS, timeoutSeconds, ...options }, async (request) => {
    try {
      return (await handleRequest(request)) ?? {};
    } catch (error) {
      throw toHttpsError(name, error);
    }
  });
}

/** A call can outlast the deletion of its account, and write to it afterwards. */
async function repeatConcurrentDeletion(userId: string): Promise<void> {
  if ((await getUserReference(userId).get()).data()?.isActive) return;
  await triggerDeletionPage(userId);
}

/** Implements `contract` for callers who have an active account and the given `access`. */
export function defineCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: Contract<Request, Response>,
  { access, ...options }: CallableOptions & { access: AccessLevel },
  handleCall: (context: CallContext<z.output<Request>>) => Promise<HandlerResult<Response>>,
): Callable {
  return createCallable(contract, options, async ({ auth, data }) => {
    const now = Date.now();
    const user = await authorizeUser(requireAuth(auth).uid, access, now);
    const input = parseInput(contract.request, data);
    try {
      return await handleCall({ input, user, now });
    } finally {
      await repeatConcurrentDeletion(user.id);
    }
  });
}

/** Implements `contract` without an account check, for the steps of sign-up and deletion. */
export function definePublicCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: Contract<Request, Response>,
  handleCall: (context: PublicCallContext<z.output<Request>>) => Promise<HandlerResult<Response>>,
): Callable {
  return createCallable(contract, {}, ({ auth, data }) =>
    handleCall({ input: parseInput(contract.request, data), auth, now: Date.now() }),
  );
}
