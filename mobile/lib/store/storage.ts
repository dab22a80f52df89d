import { idSchema, localDateSchema, snapshotSchema, watchEventSchema } from '@keva/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { cachedClipSchema, wantedClipSchema } from '@/lib/downloads/cacheRules';
import { outboxEntrySchema } from '@/lib/sync/changes';

/** Stamped on every stored value. To change a shape below, raise it and migrate in `read`. */
const FORMAT = 1;

/** Android would write a larger entry, and then never be able to read it. */
const ENTRY_LIMIT_BYTES = 2_000_000;

const SIGNED_IN_KEY = 'keva/signedIn';

/** All that Keva stores for a learner, each under a key of its own so that it is written alone. */
const SCHEMAS = {
  synced: z
    .object({
      snapshot: snapshotSchema,
      /** The snapshot includes the outbox entries up to this number, so storing it drops them. */
      sentThrough: z.int(),
      dateSent: z.string(),
      dateUsed: localDateSchema,
    })
    .nullable(),
  outbox: z.array(outboxEntrySchema),
  /** The viewing in progress. */
  draft: watchEventSchema.nullable(),
  preferences: z
    .object({
      captionsOn: z.boolean(),
      goalCelebratedOn: localDateSchema,
      recapOfferedFor: localDateSchema,
    })
    .partial(),
  cached: z.array(cachedClipSchema),
  wanted: z.array(wantedClipSchema),
};

export type StoredName = keyof typeof SCHEMAS;
export type Stored = { [Name in StoredName]: z.infer<(typeof SCHEMAS)[Name]> };

export function readStored<Name extends StoredName>(
  learnerId: string,
  name: Name,
): Promise<Stored[Name] | null> {
  const schemas: { [Each in StoredName]: z.ZodType<Stored[Each]> } = SCHEMAS;
  return read(keyOf(learnerId, name), schemas[name]);
}

export async function writeStored(learnerId: string, values: Partial<Stored>): Promise<void> {
  await AsyncStorage.multiSet(
    Object.entries(values).map(([name, value]) => [keyOf(learnerId, name), stamp(value)]),
  );
}

export async function eraseStored(learnerId: string, except: StoredName[]): Promise<void> {
  const kept = new Set<string>(except);
  const names = Object.keys(SCHEMAS).filter((name) => !kept.has(name));
  await AsyncStorage.multiRemove(names.map((name) => keyOf(learnerId, name)));
}

/** Whose token the token store holds. */
export const signedInLearner = {
  read: (): Promise<string | null> => read(SIGNED_IN_KEY, idSchema),
  write: (learnerId: string): Promise<void> =>
    AsyncStorage.setItem(SIGNED_IN_KEY, stamp(learnerId)),
  clear: (): Promise<void> => AsyncStorage.removeItem(SIGNED_IN_KEY),
};

function keyOf(learnerId: string, name: string): string {
  return `keva/${learnerId}/${name}`;
}

function stamp(value: unknown): string {
  const text = JSON.stringify({ format: FORMAT, value });
  const { length } = new TextEncoder().encode(text);
  if (length > ENTRY_LIMIT_BYTES) throw new Error('This is too large to store.');
  return text;
}

async function read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return null;
  return z.object({ format: z.literal(FORMAT), value: schema }).parse(JSON.parse(text)).value;
}
