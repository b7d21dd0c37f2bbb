import type { z } from 'zod';
import type { ErrorCode } from '../sync/protocol';

/** A refusal that the caller is told about, with a code for programs and a message for people. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}

export function signInAgain(): Refusal {
  return new Refusal('unauthorized', 'The bearer token is missing or no longer valid. Sign in again.');
}

export function parseRequest<Shape extends z.ZodType>(shape: Shape, input: unknown): z.output<Shape> {
  const result = shape.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  if (issue?.path[0] === 'email') throw new Refusal('invalid_email', 'That is not an email address.');
  throw new Refusal('bad_request', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}

/**
 * A failure for the log: its kind, its codes and where it arose. The message is left out, since database
 * drivers and mail servers quote the values and addresses that they were given.
 */
export function describeFailure(failure: unknown): string {
  const { name, code, responseCode, message = '', stack = '' } = Object(failure) as Record<string, string>;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return [[name, code, responseCode].filter(Boolean).join(' '), ...frames].join('\n');
}
