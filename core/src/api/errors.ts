import { z } from 'zod';

/** Every refusal that the API gives, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid: 400,
  wrong_code: 400,
  last_wrong_code: 400,
  code_expired: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  unknown_path: 404,
  too_large: 413,
  bad_range: 416,
  code_locked: 429,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The code is read as any string, so that a newer server's refusal still shows its message. */
export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
