import type { RequestHandler } from 'express';
import type { Parts } from '../config/parts';
import { forgetCode } from '../models/emailCodes';
import { deleteLearner } from '../models/learners';
import type { CodeAllowances } from '../models/rateLimits';
import { endSession } from '../models/sessions';

export function signOut({ db }: Parts): RequestHandler {
  return async (_request, response) => {
    await endSession(db, response.locals.token);
    response.status(204).end();
  };
}

export function deleteAccount(parts: Parts, allowances: CodeAllowances): RequestHandler {
  return async (_request, response) => {
    const { id, email } = response.locals.learner;
    // The address's traces go first: once the learner has gone, nobody can ask again.
    if (email) await Promise.all([forgetCode(parts, email), allowances.ofAddress.forget(email)]);
    await deleteLearner(parts.db, id);
    response.status(204).end();
  };
}
