import { watchEventBatchSchema, watchEventSchema, type WatchEventReply } from '@keva/core';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Parts } from '../config/parts';
import type { ClipEvent } from '../lib/affinity';
import { believableTimestamp, calendarOf } from '../lib/learnerCalendar';
import { describeFirstIssue } from '../lib/refusal';
import { withLearnerLocked } from '../models/learners';
import { findClipSubjects, recordEvents } from '../models/watchEvents';

const namedSchema = z.object({ id: z.string() });

export function postWatchEvents({ db, clock }: Parts): RequestHandler {
  return async (request, response) => {
    const { learner } = response.locals;
    const { today, believableDate } = calendarOf(learner, request.query, clock());
    const batch = watchEventBatchSchema.parse(request.body).events;
    const checked = batch.map((event) => watchEventSchema.safeParse(event));
    const clipIds = checked.flatMap(({ data }) => data?.clipId ?? []);
    const subjects = await findClipSubjects(db, clipIds);

    const accepted: ClipEvent[] = [];
    const passedOver: WatchEventReply['passedOver'] = [];
    for (const [index, { data: event, error }] of checked.entries()) {
      const subject = event && subjects.get(event.clipId);
      if (subject) {
        const localDate = believableDate(event.localDate);
        const createdAt = believableTimestamp(event.createdAt, clock());
        accepted.push({ ...event, ...subject, localDate, createdAt });
      } else {
        const id = namedSchema.safeParse(batch[index]).data?.id ?? null;
        const reason = error ? describeFirstIssue(error) : 'clipId: There is no such clip.';
        passedOver.push({ index, id, reason });
      }
    }

    await withLearnerLocked(db, learner.id, (tx) => recordEvents(tx, learner.id, accepted, today));
    response.json({ passedOver } satisfies WatchEventReply);
  };
}
