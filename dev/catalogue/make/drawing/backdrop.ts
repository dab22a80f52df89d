import type { Lesson, Room } from '../types';
import { HEIGHT, WIDTH, sceneSvg } from './canvas';
import { createDice } from './dice';
import { drawShelves } from './shelves';
import { drawSukkah } from './sukkah';
import { drawWindow } from './window';

/** The still part of a scene. It darkens toward the edges, where the app puts its controls. */
export function drawBackdrop(room: Room, lesson: Lesson): string {
  return sceneSvg(`
    ${drawSetting(room, lesson)}
    <radialGradient id="vignette" cy="0.4" r="0.7">
      <stop offset="0.3" stop-opacity="0"/><stop offset="1" stop-opacity="0.7"/>
    </radialGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#vignette)"/>`);
}

function drawSetting(room: Room, { slug, setting }: Lesson): string {
  const dice = createDice(slug);
  if (setting === 'sukkah') return drawSukkah(room, dice);
  if (setting === 'library') return drawShelves(room, dice);
  return drawShelves(room, dice) + drawWindow(setting, room.wood, dice);
}
