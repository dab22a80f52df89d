export type Topic =
  | 'Chanukah'
  | 'Character'
  | 'Chesed'
  | 'Emunah'
  | 'Habits'
  | 'Parsha'
  | 'Pirkei Avot'
  | 'Shabbat'
  | 'Sukkot'
  | 'Tefillah';

export type TimeOfDay = 'morning' | 'dusk' | 'night';

/** What is behind the rabbi. A time of day puts a window among his shelves. */
export type Setting = 'library' | 'sukkah' | TimeOfDay;

export interface Voice {
  name: 'rms' | 'awb';
  pitchHz: number;
  /** Above 1 is slower than the voice's own pace. */
  stretch: number;
}

export interface Look {
  skin: string;
  hair: string;
  beardLength: number;
  kippah: string;
  jacket: string;
  tie: string;
  wearsGlasses: boolean;
  portraitGround: string;
}

export interface Room {
  wall: string;
  wood: string;
  books: string[];
}

/** Makes one line (counted from 0) start at an exact time. */
export interface Pin {
  line: number;
  startMs: number;
}

export interface Lesson {
  id: string;
  slug: string;
  title: string;
  topics: Topic[];
  publishedAt: string;
  status: 'published' | 'withdrawn';
  hasTranscript: boolean;
  setting: Setting;
  pin?: Pin;
  /** Each line becomes one cue. */
  lines: string[];
}

export interface Rabbi {
  id: string;
  slug: string;
  name: string;
  bio: string;
  permissionGranted: boolean;
  voice: Voice;
  look: Look;
  room: Room;
  lessons: Lesson[];
}

export interface Word {
  w: string;
  startMs: number;
  endMs: number;
}

export interface Cue {
  index: number;
  startMs: number;
  endMs: number;
  text: string;
  words: Word[];
}
