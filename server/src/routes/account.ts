import { Router } from 'express';
import type { Parts } from '../config/parts';
import { sendCode, verifyCode } from '../controllers/emailSignIn';
import { createCodeAllowances } from '../models/rateLimits';

export function accountRoutes(parts: Parts): Router {
  const allowances = createCodeAllowances(parts);
  return Router()
    .post('/auth/email/start', sendCode(parts, allowances))
    .post('/auth/email/verify', verifyCode(parts));
}
