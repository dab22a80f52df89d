/** Scenes are drawn in these units, in the proportions of a phone's screen. */
export const WIDTH = 540;
export const HEIGHT = 1170;

const WIDTH_PX = 600;
const HEIGHT_PX = 1300;

export function sceneSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}"
    width="${WIDTH_PX}" height="${HEIGHT_PX}">${content}</svg>`;
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** Darkens (below 1) or lightens (above 1) a #RRGGBB colour. */
export function shade(colour: string, factor: number): string {
  const channels = [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
  return `rgb(${channels.map((value) => Math.min(255, Math.round(value * factor))).join(',')})`;
}

/** Swings between -1 and 1 as `phase` goes from 0 to 1. Whole `cycles` loop without a jump. */
export function wave(phase: number, cycles: number): number {
  return Math.sin(2 * Math.PI * phase * cycles);
}

export function mirrored(rightHalf: string): string {
  return `${rightHalf}<g transform="scale(-1 1)">${rightHalf}</g>`;
}
