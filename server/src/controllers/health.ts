import type { RequestHandler } from 'express';
import type { Parts } from '../config/parts';
import { describeFault } from '../lib/faults';
import { Refusal } from '../lib/refusal';

export function checkHealth({ db, logger }: Parts): RequestHandler {
  return async (_request, response) => {
    try {
      await db.execute('SELECT 1');
    } catch (error) {
      logger.error(describeFault(error), 'health check failed');
      throw new Refusal('unavailable', 'The database does not answer.');
    }
    response.json({ status: 'ok' });
  };
}
