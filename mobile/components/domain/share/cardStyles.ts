import { BANNER_GRADIENT } from '@/lib/theme';

export interface CardStyle {
  name: string;
  gradient: readonly [string, string];
  ink: string;
  softInk: string;
  accent: string;
}

/** A card is an image, so it looks the same in both modes. */
export const CARD_STYLES: readonly [CardStyle, ...CardStyle[]] = [
  {
    name: 'Tekhelet',
    gradient: BANNER_GRADIENT,
    ink: '#FFFFFF',
    softInk: '#DCE4F7',
    accent: '#FFD166',
  },
  {
    name: 'Parchment',
    gradient: ['#FDF6E0', '#F0DFB4'],
    ink: '#2B2110',
    softInk: '#5E5033',
    accent: '#7D5A0B',
  },
  {
    name: 'Rimon',
    gradient: ['#4A0F1C', '#8A2638'],
    ink: '#FFFFFF',
    softInk: '#F6DADF',
    accent: '#FFD166',
  },
];
