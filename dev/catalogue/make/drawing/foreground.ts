import type { Lesson, Rabbi } from '../types';
import { WIDTH, mirrored, repeat, sceneSvg, shade, wave } from './canvas';
import { drawFigure } from './figure';

/** One frame of the moving part of a scene: the rabbi at his desk, by candlelight. */
export function drawForeground({ look, room }: Rabbi, lesson: Lesson, phase: number): string {
  const candles = lesson.topics.includes('Shabbat') ? 2 : 1;
  return sceneSvg(`
    <radialGradient id="glow">
      <stop stop-color="#FFD166" stop-opacity="0.5"/>
      <stop offset="0.4" stop-color="#FFB84D" stop-opacity="0.16"/>
      <stop offset="1" stop-color="#FFB84D" stop-opacity="0"/>
    </radialGradient>
    <g transform="translate(270 470) scale(0.94)">${drawFigure(look, phase)}</g>
    <rect y="970" width="${WIDTH}" height="200" fill="${shade(room.wood, 0.45)}"/>
    <rect y="970" width="${WIDTH}" height="5" fill="${shade(room.wood, 0.7)}"/>
    <g transform="translate(270 990)">${drawOpenBook()}</g>
    ${repeat(candles, (index) => drawCandle(44 + index * 50, phase + index * 0.37))}
    <linearGradient id="shadow" x2="0" y2="1">
      <stop stop-opacity="0"/><stop offset="1" stop-opacity="0.7"/>
    </linearGradient>
    <rect y="770" width="${WIDTH}" height="400" fill="url(#shadow)"/>`);
}

/** Its pages are dim, because the app writes the title in white over them. */
function drawOpenBook(): string {
  const lines = repeat(5, (row) => `<path d="M18 ${22 + row * 17}q50-16 ${106 + row * 6}-6"/>`);
  const half = `
    <path d="M0 14H150L190 126H0Z" fill="#40181C"/>
    <path d="M0 6Q60-16 140 0L176 114Q70 96 0 120Z" fill="#857A62"/>
    <g fill="none" stroke="#6C624C" stroke-width="4" stroke-linecap="round">
      ${lines}<path d="M0 8V118"/>
    </g>`;
  return mirrored(half);
}

function drawCandle(x: number, phase: number): string {
  const lean = 5 * wave(phase, 5) + 3 * wave(phase, 13);
  const stretch = 1 + 0.08 * wave(phase, 11) + 0.05 * wave(phase, 19);
  return `<g transform="translate(${x} 650)">
    <circle cy="-26" r="86" fill="url(#glow)"/>
    <rect x="-11" width="22" height="150" rx="4" fill="#F3E7C8"/>
    <path d="M-22 144H22L8 170V220Q20 236 7 254V326L26 352H-26L-7 326V254Q-20 236-8 220V170Z" fill="#94722A"/>
    <g transform="skewX(${lean}) scale(1 ${stretch})">
      <path d="M0-2C-20-6-12-32 0-56C12-32 20-6 0-2Z" fill="#FFC24D"/>
      <path d="M0-4C-10-7-6-20 0-34C6-20 10-7 0-4Z" fill="#FFF8E0"/>
    </g>
    <path d="M0 1V-8" stroke="#4A3626" stroke-width="2"/>
  </g>`;
}
