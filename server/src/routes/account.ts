import { Router } from 'express';
import type { Parts } from '../config/parts';
import { deleteAccount, signOut } from '../controllers/account';
import { sendCode, verifyCode } from '../controllers/emailSignIn';
import { signInWith } from '../controllers/providerSignIn';
import { requireLearner } from '../middleware/requireLearner';
import { createCodeAllowances } from '../models/rateLimits';

export function accountRoutes(parts: Parts): Router {
  const signedIn = requireLearner(parts);
  const allowances = createCodeAllowances(parts);
  return Router()
    .post('/auth/email/start', sendCode(parts, allowances))
    .post('/auth/email/verify', verifyCode(parts))
    .post('/auth/apple', signInWith('apple', parts))
    .post('/auth/google', signInWith('google', parts))
    .delete('/auth/token', signedIn, signOut(parts))
    .delete('/account', signedIn, deleteAccount(parts, allowances));
}
