import { idSchema } from '@keva/core';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Parts } from '../config/parts';
import { Refusal } from '../lib/refusal';
import type { Learner } from '../models/learners';
import { findLearnerByToken } from '../models/sessions';

declare module 'express-serve-static-core' {
  interface Locals {
    learner: Learner;
    token: string;
    idempotencyKey?: string;
  }
}

const headersSchema = z.object({ 'idempotency-key': idSchema.optional() });

/** Resolves the bearer token to `response.locals.learner`, or refuses the request. */
export function requireLearner({ db }: Parts): RequestHandler {
  return async (request, response, next) => {
    const token = request.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const learner = token && (await findLearnerByToken(db, token));
    if (!learner) throw new Refusal('unauthorized', 'Please sign in again.');

    response.locals.learner = learner;
    response.locals.token = token;
    response.locals.idempotencyKey = headersSchema.parse(request.headers)['idempotency-key'];
    // Keeps a learner's data out of the phone's HTTP cache, where signing out cannot reach.
    response.set('Cache-Control', 'no-store');
    next();
  };
}
