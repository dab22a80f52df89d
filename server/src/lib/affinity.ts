import { SKIP_WINDOW_SEC, type WatchEvent } from '@keva/core';

export const FOLLOW_POINTS = 5;
const COMPLETION_POINTS = 1;
const SKIP_POINTS = -0.5;

/** Points to add, by affinity key. */
export type AffinityPoints = Map<string, number>;

export type ClipEvent = WatchEvent & { rabbiId: string; topics: string[] };

export function rabbiKey(rabbiId: string): string {
  return `rabbi:${rabbiId}`;
}

export function topicKey(topic: string): string {
  return `topic:${topic}`;
}

export function pointsForEvents(events: ClipEvent[]): AffinityPoints {
  const points: AffinityPoints = new Map();
  for (const event of events.filter((each) => pointsFor(each) !== 0)) {
    const keys = new Set([rabbiKey(event.rabbiId), ...event.topics.map(topicKey)]);
    for (const key of keys) points.set(key, (points.get(key) ?? 0) + pointsFor(event));
  }
  return points;
}

function pointsFor(event: WatchEvent): number {
  if (event.completed) return COMPLETION_POINTS;
  if (event.skipped && event.watchedSec < SKIP_WINDOW_SEC) return SKIP_POINTS;
  return 0;
}
