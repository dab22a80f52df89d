import { createHash } from 'node:crypto';

export interface Dice {
  between(low: number, high: number): number;
  pick(choices: string[]): string;
}

/** Random choices that repeat for the same seed, so that a remake draws the same rooms. */
export function createDice(seed: string): Dice {
  let rolls = 0;

  function between(low: number, high: number): number {
    rolls += 1;
    const fraction =
      createHash('sha256').update(`${seed}:${rolls}`).digest().readUInt32BE() / 2 ** 32;
    return low + fraction * (high - low);
  }

  function pick(choices: string[]): string {
    const choice = choices[Math.floor(between(0, choices.length))];
    if (choice === undefined) throw new Error('There is nothing to pick from.');
    return choice;
  }

  return { between, pick };
}
