import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

export type Mode = 'light' | 'dark';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { thumbnail: 10, control: 14, card: 16, sheet: 24, round: 999 };
export const TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 52;
export const BANNER_GRADIENT = ['#122752', '#27509F'] as const;

/** The same in both modes: these sit on the banner, on video, or on a brand fill. */
const constant = {
  white: '#FFFFFF',
  black: '#000000',
  ring: '#E9B949',
  brightGold: '#FFD166',
  softWhite: '#DCE4F7',
  glass: 'rgba(255, 255, 255, 0.18)',
  smoke: 'rgba(0, 0, 0, 0.62)',
};

const light = {
  ...constant,
  page: '#F7F4EC',
  card: '#FFFFFF',
  cardEdge: '#FFFFFF',
  shadow: 'rgba(23, 27, 38, 0.07)',
  inset: '#EFEADC',
  line: '#E4DFD1',
  text: '#171B26',
  muted: '#5D6475',
  brandFill: '#1B3A78',
  brandInk: '#1B3A78',
  brandTint: '#E6ECF9',
  gold: '#B8860B',
  goldInk: '#7D5A0B',
  goldTint: '#FBF1D5',
  danger: '#B3261E',
};

const dark: Colors = {
  ...constant,
  page: '#0D1220',
  card: '#171E30',
  cardEdge: '#29324B',
  shadow: 'transparent',
  inset: '#212A42',
  line: '#29324B',
  text: '#F3F1EA',
  muted: '#9BA3B7',
  brandFill: '#3B6ACB',
  brandInk: '#A3BFFF',
  brandTint: '#1B2A4E',
  gold: '#E9B949',
  goldInk: '#F2C861',
  goldTint: '#332A12',
  danger: '#FF9A91',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

export const palettes: Record<Mode, Colors> = { light, dark };

/** Holds everything inside it to one mode, as the feed is held to dark. */
export const FixedMode = createContext<Mode | null>(null);

export function useMode(): Mode {
  const phoneMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  return use(FixedMode) ?? phoneMode;
}

export function useColors(): Colors {
  return palettes[useMode()];
}

/** Builds a style sheet for each mode, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return sheets[useMode()];
  };
}
