import type { Rabbi } from '../types';
import { azulai } from './azulai';
import { brandt } from './brandt';
import { carmi } from './carmi';
import { lev } from './lev';
import { oren } from './oren';
import { shalev } from './shalev';
import { tal } from './tal';

export const rabbis: Rabbi[] = [lev, oren, shalev, azulai, brandt, tal, carmi];
