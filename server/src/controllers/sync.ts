import type { SyncReply } from '@keva/core';
import type { RequestHandler } from 'express';
import type { Parts } from '../config/parts';
import { calendarOf } from '../lib/learnerCalendar';
import { linksFor } from '../lib/links';
import { listCollections } from '../models/collections';
import { listFollows } from '../models/follows';
import { setTimezone, withLearnerLocked } from '../models/learners';
import { refreshProgress } from '../models/progress';
import { describeRecap } from '../models/recaps';
import { listSaves } from '../models/saves';

export function getSync(parts: Parts): RequestHandler {
  return async (request, response) => {
    const { learner } = response.locals;
    const { today, timezone } = calendarOf(learner, request.query, parts.clock());
    const links = linksFor(request, parts);

    const reply = await withLearnerLocked(parts.db, learner.id, async (tx): Promise<SyncReply> => {
      if (timezone !== learner.timezone) await setTimezone(tx, learner.id, timezone);
      const { days, streak, dayTotals, goalChanges } = await refreshProgress(tx, learner.id, today);
      const recap = await describeRecap(tx, learner.id, days, today);
      return {
        learner: { email: learner.email, displayName: learner.displayName },
        today,
        goalChanges,
        dayTotals,
        days: days.map(({ localDate, status }) => ({ localDate, status })),
        streak,
        recap: recap && { ...recap, topRabbis: recap.topRabbis.map(links.rabbi) },
        follows: await listFollows(tx, learner.id),
        saves: await listSaves(tx, learner.id),
        collections: await listCollections(tx, learner.id),
      };
    });
    response.json(reply);
  };
}
