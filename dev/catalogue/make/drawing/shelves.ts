import type { Room } from '../types';
import { HEIGHT, WIDTH, repeat, shade } from './canvas';
import type { Dice } from './dice';

const SHELF_HEIGHT = 156;

export function drawShelves(room: Room, dice: Dice): string {
  return `<rect width="${WIDTH}" height="${HEIGHT}" fill="${room.wall}"/>
    ${repeat(8, (row) => drawShelf(130 + row * SHELF_HEIGHT, room, dice))}`;
}

/** Books stand in sets of matching volumes, as they do in a study hall. */
function drawShelf(y: number, room: Room, dice: Dice): string {
  const parts = [`<rect y="${y}" width="${WIDTH}" height="16" fill="${room.wood}"/>`];
  let x = dice.between(-20, 0);
  while (x < WIDTH) {
    const binding = dice.pick(room.books);
    const width = dice.between(20, 34);
    const height = dice.between(92, 128);
    const volumes = Math.floor(dice.between(1, 4));
    for (let volume = 0; volume < volumes; volume += 1) {
      const spine = drawSpine(width, height, shade(binding, dice.between(0.85, 1.1)));
      parts.push(`<g transform="translate(${x} ${y - height})">${spine}</g>`);
      x += width + 3;
    }
    x += dice.between(0, 6);
  }
  return parts.join('');
}

function drawSpine(width: number, height: number, colour: string): string {
  return `<rect width="${width}" height="${height}" rx="3" fill="${colour}"/>
    <rect x="4" y="18" width="${width - 8}" height="9" fill="#E9B949" opacity="0.5"/>`;
}
