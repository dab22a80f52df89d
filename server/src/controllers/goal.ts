import { goalChangeSchema } from '@keva/core';
import type { RequestHandler } from 'express';
import type { Parts } from '../config/parts';
import { believableTimestamp, calendarOf } from '../lib/learnerCalendar';
import { changeGoal } from '../models/goals';
import { changeOnce } from '../models/learners';

export function putGoal({ db, clock }: Parts): RequestHandler {
  return async (request, response) => {
    const sent = goalChangeSchema.parse(request.body);
    const { today, believableDate } = calendarOf(response.locals.learner, request.query, clock());
    const change = {
      dailyGoalMinutes: sent.dailyGoalMinutes,
      localDate: believableDate(sent.localDate),
      changedAt: believableTimestamp(sent.changedAt, clock()),
    };
    await changeOnce(db, response.locals, (tx, userId) => changeGoal(tx, userId, change, today));
    response.status(204).end();
  };
}
