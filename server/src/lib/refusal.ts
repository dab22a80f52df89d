import type { ErrorCode } from '@keva/core';
import type { z } from 'zod';

/** Thrown anywhere in a request to answer it with an error. The message is shown to the learner. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Names the field and what is wrong with it. */
export function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
