import type { TimeOfDay } from '../types';
import { repeat, shade } from './canvas';
import type { Dice } from './dice';

interface View {
  sky: string;
  horizon: string;
  houses: string;
  panes: string;
  sunOrMoon: string;
}

const VIEWS: Record<TimeOfDay, View> = {
  morning: {
    sky: '#4F8FCB',
    horizon: '#F4E6C0',
    houses: '#CDAE7C',
    panes: '#7A6240',
    sunOrMoon: '<circle cx="160" cy="290" r="30" fill="#FFF6D6"/>',
  },
  dusk: {
    sky: '#45397A',
    horizon: '#F7A255',
    houses: '#70424A',
    panes: '#FFD166',
    sunOrMoon: '<circle cx="412" cy="500" r="36" fill="#FFE2A0"/>',
  },
  night: {
    sky: '#14275A',
    horizon: '#4468B0',
    houses: '#18234A',
    panes: '#FFD166',
    sunOrMoon: '<path d="M176 236A36 36 0 1 0 208 290A32 32 0 0 1 176 236Z" fill="#F7EFD2"/>',
  },
};

const ARCH = 'M80 700V350A190 190 0 0 1 460 350V700Z';

/** An arched window that frames the rabbi's head, with rooftops beyond it. */
export function drawWindow(time: TimeOfDay, wood: string, dice: Dice): string {
  const view = VIEWS[time];
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${view.sky}"/><stop offset="0.75" stop-color="${view.horizon}"/>
    </linearGradient>
    <clipPath id="arch"><path d="${ARCH}"/></clipPath>
    <rect x="52" y="130" width="436" height="640" fill="${shade(wood, 0.62)}"/>
    <path d="${ARCH}" fill="url(#sky)"/>
    <g clip-path="url(#arch)">
      ${view.sunOrMoon}
      ${repeat(9, (index) => drawHouse(72 + index * 44, view, dice))}
    </g>
    <path d="${ARCH}" fill="none" stroke="${shade(wood, 1.15)}" stroke-width="18"/>`;
}

function drawHouse(x: number, view: View, dice: Dice): string {
  const roof = dice.between(510, 580);
  return `<g fill="${shade(view.houses, dice.between(0.8, 1.15))}">
    <circle cx="${x + 23}" cy="${roof}" r="${dice.between(0, 22)}"/>
    <rect x="${x}" y="${roof}" width="46" height="200"/>
    <rect x="${x + 16}" y="${roof + 22}" width="12" height="20" rx="5" fill="${view.panes}"/>
  </g>`;
}
