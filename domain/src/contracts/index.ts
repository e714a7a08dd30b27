import { z } from 'zod';

const DEFAULT_TIMEOUT_SECONDS = 20;

/** The interface of one callable function, shared by the app and the server. */
export interface Contract<Request extends z.ZodType, Response extends z.ZodType> {
  name: string;
  request: Request;
  response: Response;
  /** The server's timeout. The client waits slightly longer. */
  timeoutSeconds: number;
}

export function defineContract<Request extends z.ZodType, Response extends z.ZodType>(contract: {
  name: string;
  request: Request;
  response: Response;
  timeoutSeconds?: number;
}): Contract<Request, Response> {
  return { timeoutSeconds: DEFAULT_TIMEOUT_SECONDS, ...contract };
}

export const emptySchema = z.object({});

/** One segment of a document path. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,200}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();
