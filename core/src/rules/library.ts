// My Torah's limits keep all that a phone stores within what Android's AsyncStorage can read back.
export const SAVE_LIMIT = 4000;
export const COLLECTION_LIMIT = 200;
export const COLLECTED_CLIP_LIMIT = 10_000;

export const LIMIT_MESSAGES = {
  saves: `My Torah holds up to ${SAVE_LIMIT} clips. Remove one to make room.`,
  collections: `You can have up to ${COLLECTION_LIMIT} collections. Delete one to make room.`,
  collectedClips: `Your collections hold up to ${COLLECTED_CLIP_LIMIT} clips between them.`,
};

export const COLLECTION_NAME_LIMIT = 40;

/** Without regard to case, or to the kind of quote marks that the keyboard chose. */
export function isNameTaken(name: string, takenNames: string[]): boolean {
  return takenNames.map(comparable).includes(comparable(name));
}

function comparable(name: string): string {
  return name.toLowerCase().replace(/[‘’׳]/g, "'").replace(/[“”״]/g, '"');
}

/** The name itself if it is free, and otherwise with the lowest number that is: "Emunah 2". */
export function freeName(name: string, takenNames: string[]): string {
  let candidate = name;
  for (let number = 2; isNameTaken(candidate, takenNames); number += 1) {
    const suffix = ` ${number}`;
    const kept = [...name].slice(0, COLLECTION_NAME_LIMIT - suffix.length);
    candidate = kept.join('').trimEnd() + suffix;
  }
  return candidate;
}

/** Puts the clips in the order wanted. Those that the reorder did not know of go at the end. */
export function reorder(clipIds: string[], wantedOrder: string[]): string[] {
  const present = new Set(clipIds);
  return [...new Set([...wantedOrder.filter((id) => present.has(id)), ...clipIds])];
}
