import type { DayStatus, LocalDate, Progress } from '@keva/core';
import { countOf } from '@/lib/format';
import type { DayStanding } from '@/lib/store/progress';
import { nameDate, nameHebrewDate } from './calendar';
import { describeStanding } from './goalWording';
import { explainDay, findDay, STATUS_NAMES } from './streakWording';

/** What a calendar day says of itself, on its sheet and to a screen reader alike. */
export interface DayStory {
  status: DayStatus | undefined;
  statusName: string | undefined;
  date: string;
  hebrewDate: string;
  standing: string;
  clips: string;
  effect: string;
}

export function storyOfDay(day: DayStanding, progress: Progress, today: LocalDate): DayStory {
  const status = findDay(progress, day.localDate)?.status;
  const nameWithoutStatus = day.localDate === today ? 'Today' : undefined;
  return {
    status,
    statusName: status ? STATUS_NAMES[status] : nameWithoutStatus,
    date: nameDate(day.localDate, 'full'),
    hebrewDate: nameHebrewDate(day.localDate),
    standing: describeStanding(day),
    clips: `${countOf(day.clipsCompleted, 'clip')} finished`,
    effect: explainDay(progress, day.localDate, today),
  };
}

export function speakStory(story: DayStory): string {
  const { date, statusName, standing, clips, hebrewDate, effect } = story;
  return [date, statusName, standing, clips, hebrewDate, effect].filter(Boolean).join('. ');
}
