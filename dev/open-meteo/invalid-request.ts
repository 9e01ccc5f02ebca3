import type { z } from 'zod';

/** A request that the provider refuses with status 400. The message is the reply's `reason`. */
export class InvalidRequestError extends Error {}

export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const reasons = result.error.issues.map(({ message, path }) =>
    path.length > 0 ? `${message} (${path.join('.')})` : message,
  );
  throw new InvalidRequestError(reasons.join('; '));
}
