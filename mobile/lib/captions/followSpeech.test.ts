import { createStore } from 'zustand';
import { EMPTY_PLAYER } from '@/lib/playback/ClipPlayer';
import { cueSaying } from '@/testing/samples';
import { followSpeech } from './followSpeech';

const CUES = [cueSaying('Make it a fixed time', 1000, 100), cueSaying('Start today', 42_000, 100)];
let player, speech;

beforeEach(() => {
  player = createStore(() => EMPTY_PLAYER);
  followSpeech(player, CUES, (shown) => (speech = shown));
});

const playFrom = (positionSec) => player.setState({ positionSec, isPlaying: true, phase: 'ready' });
const goldWord = () => (speech.isMidWord ? speech.cue.words[speech.wordIndex].w : null);

it('shows nothing before the first cue', () => {
  playFrom(0.5);

  expect(speech.cue).toBeUndefined();
});

it('reaches each word on time between the player’s reports', () => {
  playFrom(0.95);

  const words = [49, 1, 100, 100].map((ms) => jest.advanceTimersByTime(ms) ?? goldWord());

  expect(words).toEqual([null, 'Make', 'it', 'a']);
});

it('stays on its word through a pause', () => {
  playFrom(1.15);

  player.setState({ isPlaying: false });
  jest.advanceTimersByTime(5000);

  expect(goldWord()).toBe('it');
});

it('stays on its word through a stall', () => {
  playFrom(1.15);

  player.setState({ phase: 'loading' });
  jest.advanceTimersByTime(5000);

  expect(goldWord()).toBe('it');
});

it('follows a seek backward', () => {
  playFrom(42);

  playFrom(1.3);

  expect(goldWord()).toBe('fixed');
});

it('does not step back for a report that arrives a moment late', () => {
  playFrom(1);
  jest.advanceTimersByTime(210);

  playFrom(1.19);

  expect(goldWord()).toBe('a');
});

it('keeps the cue, with no gold word, through the breath after it', () => {
  playFrom(1.8);

  expect([speech.cue.text, goldWord()]).toEqual(['Make it a fixed time', null]);
});

it('clears the strip in a long silence', () => {
  playFrom(10);

  expect(speech.cue).toBeUndefined();
});
