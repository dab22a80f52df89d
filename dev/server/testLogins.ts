import { randomUUID } from 'node:crypto';
import {
  addDays,
  datesThrough,
  localDateAt,
  SECONDS_PER_MINUTE,
  weekStartOf,
  type LocalDate,
} from '@keva/core';
import { inTransaction, type Database, type Sql } from '@keva/server/config/database';
import type { ClipEvent } from '@keva/server/lib/affinity';
import { addFollow } from '@keva/server/models/follows';
import { changeGoal } from '@keva/server/models/goals';
import { loadHistory } from '@keva/server/models/history';
import { findOrCreateLearner } from '@keva/server/models/learners';
import { recordEvents } from '@keva/server/models/watchEvents';
import { sampleCatalogue, visibleSampleClips } from './sampleCatalogue';

export const NEW_LOGIN = 'new@example.com';
export const LOGIN_WITH_HISTORY = 'regular@example.com';

/** Minutes a day over five whole weeks, Sunday first. The goal is 20 for two of them, and then 10. */
const PAST_WEEKS = [
  [21, 24, 20, 22, 25, 20, 0], // Shabbat is this week's Shmita.
  [22, 20, 21, 9, 12, 0, 0], // A second miss resets the streak.
  [11, 12, 10, 14, 11, 10, 12],
  [13, 10, 4, 12, 15, 10, 11], // Tuesday falls short, and Shmita holds the streak.
  [12, 16, 11, 14, 18, 10, 0], // The recap's week.
];
const DAYS_AT_TWENTY = 14;
const USUAL_MINUTES = 12;
const MINUTES_TODAY = 7;

/** Gives the test login a history that ends today. Run again, it fills only the days since. */
export function seedLoginWithHistory(db: Database, now: Date): Promise<void> {
  const today = localDateAt(now);
  const pastMinutes = PAST_WEEKS.flat();
  const firstDate = addDays(weekStartOf(today), -pastMinutes.length);

  return inTransaction(db, async (tx) => {
    const userId = await findOrCreateLearner(tx, {
      authProviderId: `email:${LOGIN_WITH_HISTORY}`,
      email: LOGIN_WITH_HISTORY,
      timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      createdAt: startOf(firstDate),
    });
    const lastSeeded = (await loadHistory(tx, userId)).dayTotals.at(-1)?.localDate;
    if (!lastSeeded) await onboard(tx, userId, firstDate, today);

    const dates = datesThrough(lastSeeded ? addDays(lastSeeded, 1) : firstDate, today);
    for (const [place, date] of dates.entries()) {
      const planned = lastSeeded ? undefined : pastMinutes[place];
      const minutes = date === today ? MINUTES_TODAY : (planned ?? USUAL_MINUTES);
      await recordEvents(tx, userId, eventsFor(date, minutes), today);
    }
  });
}

async function onboard(
  tx: Sql,
  userId: string,
  firstDate: LocalDate,
  today: LocalDate,
): Promise<void> {
  for (const { id } of sampleCatalogue.rabbis.slice(0, 2)) {
    await addFollow(tx, userId, { rabbiId: id, createdAt: startOf(firstDate) });
  }
  const goals = [
    { dailyGoalMinutes: 20, localDate: firstDate },
    { dailyGoalMinutes: 10, localDate: addDays(firstDate, DAYS_AT_TWENTY) },
  ] as const;
  for (const goal of goals) {
    await changeGoal(tx, userId, { ...goal, changedAt: startOf(goal.localDate) }, today);
  }
}

/** Whole clips, and part of one more, that add up to the minutes. Every other clip stays unseen. */
function eventsFor(localDate: LocalDate, minutes: number): ClipEvent[] {
  const watchedClips = visibleSampleClips.filter((_, place) => place % 2 === 0);
  const events: ClipEvent[] = [];
  let secondsLeft = minutes * SECONDS_PER_MINUTE;

  while (secondsLeft > 0) {
    const clip = watchedClips[events.length % watchedClips.length];
    if (!clip) throw new Error('The sample catalogue has no clips.');
    const { id, rabbiId, topics, durationSec } = clip;
    const watchedSec = Math.min(durationSec, secondsLeft);
    secondsLeft -= watchedSec;
    events.push({
      id: randomUUID(),
      clipId: id,
      rabbiId,
      topics,
      watchedSec,
      completed: watchedSec === durationSec,
      skipped: false,
      localDate,
      createdAt: startOf(localDate),
    });
  }
  return events;
}

function startOf(date: LocalDate): string {
  return new Date(`${date}T00:00`).toISOString();
}
