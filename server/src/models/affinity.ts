import { sql } from 'drizzle-orm';
import type { Sql } from '../config/database';
import type { AffinityPoints } from '../lib/affinity';
import { affinityScores } from './tables';

export async function addAffinity(tx: Sql, userId: string, points: AffinityPoints): Promise<void> {
  if (points.size === 0) return;
  await tx
    .insert(affinityScores)
    .values([...points].map(([key, score]) => ({ userId, key, score })))
    .onConflictDoUpdate({
      target: [affinityScores.userId, affinityScores.key],
      set: { score: sql`${affinityScores.score} + excluded.score`, updatedAt: sql`now()` },
    });
}
