import type { Look } from '../types';
import { mirrored, shade, wave } from './canvas';

/** The rabbi, with the middle of his face at 0,0. He breathes and nods as `phase` goes to 1. */
export function drawFigure(look: Look, phase: number): string {
  const sway = 0.4 * wave(phase, 1);
  const breath = 1.6 * wave(phase, 2);
  const tilt = 1.3 * wave(phase, 2);
  const nod = 1.8 * wave(phase, 3);
  return `<g transform="rotate(${sway} 0 560) translate(0 ${breath})">
    ${drawBody(look)}
    <g transform="rotate(${tilt} 0 110) translate(0 ${nod})">${drawHead(look)}</g>
  </g>`;
}

function drawBody({ jacket, skin, tie }: Look): string {
  const lapel = `<path d="M62 128L104 160L122 226L98 240L114 264L0 470V400Z" fill="${shade(jacket, 1.3)}"/>`;
  const sleeve = `<path d="M186 320Q172 450 180 640H192Q182 450 186 320Z" fill="${shade(jacket, 0.6)}"/>`;
  const collar = '<path d="M0 186L54 116L68 140L40 224Z" fill="#FFFFFF"/>';
  return `
    <path d="M-62 130L-186 186Q-236 210-246 290L-276 640H276L246 290Q236 210 186 186L62 130Z" fill="${jacket}"/>
    <path d="M-64 130H64L30 400H-30Z" fill="#E4E2DC"/>
    <path d="M-52 60H52V130L0 186L-52 130Z" fill="${shade(skin, 0.8)}"/>
    <path d="M-18 186H18L11 226L26 400L0 440L-26 400L-11 226Z" fill="${tie}"/>
    ${mirrored(collar + lapel + sleeve)}`;
}

function drawHead(look: Look): string {
  const { skin, hair, kippah } = look;
  return `
    <ellipse cy="-32" rx="100" ry="104" fill="${shade(hair, 0.9)}"/>
    ${mirrored(`<ellipse cx="97" cy="4" rx="14" ry="25" fill="${shade(skin, 0.9)}"/>`)}
    <path d="M-88-20Q-88-72-60-88Q0-104 60-88Q88-72 88-20V40Q80 120 0 124Q-80 120-88 40Z" fill="${skin}"/>
    <path d="M-80-98Q-54-146 0-146Q54-146 80-98Q0-124-80-98Z" fill="${kippah}"/>
    <path d="M-73-105Q0-130 73-105" fill="none" stroke="${shade(kippah, 1.9)}" stroke-width="2.5"/>
    ${drawBeard(look)}
    ${look.wearsGlasses ? drawGlasses() : ''}`;
}

function drawBeard({ hair, beardLength }: Look): string {
  const tip = 70 + beardLength;
  const outline = `M-93-22Q-84-22-82 4Q-76 52-48 54Q0 34 48 54Q76 52 82 4Q84-22 93-22
    C108 90 66 ${tip} 0 ${tip}C-66 ${tip}-108 90-93-22Z`;
  const moustache =
    'M0 44C22 32 50 46 58 76C36 80 12 72 0 62C-12 72-36 80-58 76C-50 46-22 32 0 44Z';
  return `
    <linearGradient id="beard" x2="0.3" y2="1">
      <stop stop-color="${shade(hair, 0.97)}"/><stop offset="1" stop-color="${shade(hair, 0.84)}"/>
    </linearGradient>
    <path d="${outline}" transform="translate(0 14) scale(0.98 1)" opacity="0.28"/>
    <path d="${outline}" fill="url(#beard)"/>
    <path d="${moustache}" transform="translate(0 4)" fill="${shade(hair, 0.76)}"/>
    <path d="${moustache}" fill="${shade(hair, 1.06)}"/>`;
}

function drawGlasses(): string {
  return mirrored(`<g fill="none" stroke="#4A3626" stroke-width="4">
    <rect x="11" y="-32" width="56" height="46" rx="21" fill="#FFFFFF" fill-opacity="0.22"/>
    <path d="M0-17Q7-17 11-13M67-14L94-20"/>
  </g>`);
}
