import type { Room } from '../types';
import { HEIGHT, WIDTH, repeat, shade } from './canvas';
import type { Dice } from './dice';

const LEAVES = ['#2F6038', '#47783C', '#224A30', '#6A8A40'];
const FRUIT = ['#C23A36', '#E9B949', '#E08434'];

/** Cloth walls under a roof of branches, hung with fruit. */
export function drawSukkah(room: Room, dice: Dice): string {
  return `
    <rect width="${WIDTH}" height="${HEIGHT}" fill="#1B3A78"/>
    ${repeat(18, (index) => drawFold(index * 30, dice))}
    <path d="M0 180H${WIDTH}M14 180V${HEIGHT}M526 180V${HEIGHT}" stroke="${room.wood}" stroke-width="28"/>
    ${repeat(7, (index) => drawFruit(60 + index * 70, dice))}
    ${repeat(90, () => drawLeaf(dice))}`;
}

function drawFold(x: number, dice: Dice): string {
  const cloth = shade('#B8935E', dice.between(0.8, 1.05));
  return `<rect x="${x}" y="180" width="31" height="${HEIGHT}" fill="${cloth}"/>`;
}

function drawFruit(x: number, dice: Dice): string {
  const y = dice.between(240, 300);
  return `<path d="M${x} 180V${y}" stroke="#4A3626" stroke-width="3"/>
    <circle cx="${x}" cy="${y}" r="18" fill="${dice.pick(FRUIT)}"/>`;
}

function drawLeaf(dice: Dice): string {
  const place = `translate(${dice.between(0, WIDTH)} ${dice.between(0, 190)})`;
  return `<ellipse rx="54" ry="10" fill="${dice.pick(LEAVES)}"
    transform="${place} rotate(${dice.between(-45, 45)})"/>`;
}
