import type { Look } from '../types';
import { drawFigure } from './figure';

/** A square picture that still holds the head and shoulders when cropped to a circle. */
export function drawPortrait(look: Look): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="384" height="384" viewBox="0 0 520 520">
    <rect width="520" height="520" fill="${look.portraitGround}"/>
    <g transform="translate(260 216)">${drawFigure(look, 0)}</g>
  </svg>`;
}
