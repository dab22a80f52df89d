// The tables as queries see them. Their keys, constraints and triggers are in migrations/.
import type { Cue, DailyGoal, DayStatus } from '@keva/core';
import {
  bigint,
  boolean,
  customType,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  pgView,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

/** Read as the same ISO string that the API uses. */
const timestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamptz',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const rabbis = pgTable('rabbis', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  bio: text().notNull(),
  photoUrl: text().notNull(),
  permissionGranted: boolean().notNull(),
  clipCount: integer().notNull().default(0),
});

export const clips = pgTable('clips', {
  id: uuid().primaryKey().defaultRandom(),
  rabbiId: uuid().notNull(),
  title: text().notNull(),
  topics: text().array().notNull(),
  durationSec: integer().notNull(),
  videoKey: text().notNull(),
  thumbnailKey: text().notNull(),
  publishedAt: timestamp().notNull(),
  status: text({ enum: ['published', 'withdrawn'] }).notNull(),
});

export const transcriptCues = pgTable('transcript_cues', {
  clipId: uuid().notNull(),
  index: integer().notNull(),
  startMs: integer().notNull(),
  endMs: integer().notNull(),
  text: text().notNull(),
  words: jsonb().$type<Cue['words']>().notNull(),
});

export const visibleClips = pgView('visible_clips', {
  id: uuid().notNull(),
  title: text().notNull(),
  topics: text().array().notNull(),
  durationSec: integer().notNull(),
  videoKey: text().notNull(),
  thumbnailKey: text().notNull(),
  hasTranscript: boolean().notNull(),
  publishedAt: timestamp().notNull(),
  rabbiId: uuid().notNull(),
  rabbiName: text().notNull(),
  rabbiPhotoUrl: text().notNull(),
}).existing();

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authProviderId: text().notNull(),
  email: text(),
  displayName: text(),
  dailyGoalMinutes: integer().$type<DailyGoal>(),
  timezone: text().notNull(),
  createdAt: timestamp().notNull(),
});

export const identities = pgTable('identities', {
  provider: text().notNull(),
  subject: text().notNull(),
  userId: uuid().notNull(),
});

export const sessions = pgTable('sessions', {
  tokenHash: text().primaryKey(),
  userId: uuid().notNull(),
});

export const emailCodes = pgTable('email_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  wrongTries: integer().notNull(),
  expiresAt: timestamp().notNull(),
});

export const appliedChanges = pgTable('applied_changes', {
  userId: uuid().notNull(),
  key: uuid().notNull(),
});

export const follows = pgTable('follows', {
  userId: uuid().notNull(),
  rabbiId: uuid().notNull(),
  createdAt: timestamp().notNull(),
  previousCreatedAt: timestamp(),
});

export const saves = pgTable('saves', {
  userId: uuid().notNull(),
  clipId: uuid().notNull(),
  savedAt: timestamp().notNull(),
  offlineRequested: boolean().notNull().default(false),
  previousSavedAt: timestamp(),
});

export const collections = pgTable('collections', {
  id: uuid().primaryKey(),
  userId: uuid().notNull(),
  name: text().notNull(),
  createdAt: timestamp().notNull(),
  updatedAt: timestamp().notNull(),
  reorderedAt: timestamp().notNull(),
});

export const collectionItems = pgTable('collection_items', {
  collectionId: uuid().notNull(),
  clipId: uuid().notNull(),
  position: integer().notNull(),
});

export const goalChanges = pgTable('goal_changes', {
  id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  userId: uuid().notNull(),
  dailyGoalMinutes: integer().$type<DailyGoal>(),
  localDate: date().notNull(),
  changedAt: timestamp().notNull(),
});

export const watchEvents = pgTable('watch_events', {
  id: uuid().notNull(),
  userId: uuid().notNull(),
  clipId: uuid().notNull(),
  watchedSec: integer().notNull(),
  completed: boolean().notNull(),
  skipped: boolean().notNull(),
  localDate: date().notNull(),
  createdAt: timestamp().notNull(),
});

export const dayTotals = pgTable('day_totals', {
  userId: uuid().notNull(),
  localDate: date().notNull(),
  watchedSec: bigint({ mode: 'number' }).notNull(),
  clipsCompleted: integer().notNull(),
});

export const dayRecords = pgTable('day_records', {
  userId: uuid().notNull(),
  localDate: date().notNull(),
  minutes: integer().notNull(),
  status: text().$type<DayStatus>().notNull(),
});

export const streakStates = pgTable('streak_states', {
  userId: uuid().primaryKey(),
  current: integer().notNull(),
  longest: integer().notNull(),
  lastEvaluatedDate: date().notNull(),
});

export const weeklyRecaps = pgTable('weekly_recaps', {
  userId: uuid().primaryKey(),
  weekStart: date().notNull(),
  minutes: integer().notNull(),
  clipsCompleted: integer().notNull(),
  topRabbiIds: uuid().array().notNull(),
  daysLearned: integer().notNull(),
});

export const affinityScores = pgTable('affinity_scores', {
  userId: uuid().notNull(),
  key: text().notNull(),
  score: doublePrecision().notNull(),
  updatedAt: timestamp(),
});

export const watchedClips = pgTable('watched_clips', {
  userId: uuid().notNull(),
  clipId: uuid().notNull(),
  lastWatchedAt: timestamp().notNull(),
});
