import type { Rabbi } from '@keva/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { LIST_PAGE_SIZE } from '../lib/paging';
import { Refusal } from '../lib/refusal';
import { rabbis } from './tables';

export const RABBI_FIELDS = {
  id: rabbis.id,
  name: rabbis.name,
  bio: rabbis.bio,
  photoUrl: rabbis.photoUrl,
  clipCount: rabbis.clipCount,
};

export const gavePermission = eq(rabbis.permissionGranted, true);

/** By name, starting after the rabbi whose id is the cursor. */
export function listRabbis(db: Sql, cursor: string | undefined): Promise<Rabbi[]> {
  const afterCursor = sql`(name, id) > (SELECT name, id FROM rabbis WHERE id = ${cursor})`;
  return db
    .select(RABBI_FIELDS)
    .from(rabbis)
    .where(and(gavePermission, afterCursor.if(cursor)))
    .orderBy(rabbis.name, rabbis.id)
    .limit(LIST_PAGE_SIZE);
}

export function findRabbis(db: Sql, ids: string[]): Promise<Rabbi[]> {
  return db
    .select(RABBI_FIELDS)
    .from(rabbis)
    .where(and(gavePermission, inArray(rabbis.id, ids)));
}

export async function requireRabbi(db: Sql, id: string): Promise<Rabbi> {
  const [rabbi] = await findRabbis(db, [id]);
  if (!rabbi) throw new Refusal('not_found', 'This rabbi is no longer on Keva.');
  return rabbi;
}
