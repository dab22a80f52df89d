import { ERROR_STATUSES, type ErrorReply } from '@keva/core';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import type { Parts } from '../config/parts';
import { describeFault } from '../lib/faults';
import { describeFirstIssue, Refusal } from '../lib/refusal';

export const BODY_LIMIT = '1 MB';

/** How Express, its body parser and its file sender report a request that they cannot serve. */
const requestErrorSchema = z.object({ status: z.int().min(400).max(499) });

/** Not `not_found`, on which an app that is newer than its server would drop its change. */
export function refuseUnknownPath(): never {
  throw new Refusal('unknown_path', 'There is nothing at this address.');
}

/** Turns every error into the API's one error shape. */
export function answerErrors({ logger }: Parts): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const refusal = asRefusal(error);
    if (refusal.code === 'internal') logger.error(describeFault(error), 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }

    const reply: ErrorReply = { error: { code: refusal.code, message: refusal.message } };
    response.status(ERROR_STATUSES[refusal.code]).type('json').set('Cache-Control', 'no-store');
    response.json(reply);
  };
}

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof z.ZodError) return new Refusal('invalid', describeFirstIssue(error));

  switch (requestErrorSchema.safeParse(error).data?.status) {
    case undefined:
      return new Refusal('internal', 'Something went wrong on our side. Please try again.');
    case ERROR_STATUSES.not_found:
      return new Refusal('not_found', 'This file is missing.');
    case ERROR_STATUSES.too_large:
      return new Refusal('too_large', `A request’s body holds at most ${BODY_LIMIT}.`);
    case ERROR_STATUSES.bad_range:
      return new Refusal('bad_range', 'That range is outside the file.');
    default:
      return new Refusal('invalid', 'The request’s URL or JSON is malformed.');
  }
}
