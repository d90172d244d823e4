import type { EntityManager } from 'typeorm';

import { createSearchKey } from '../places/searchKeys';
import type { PublicRecordQuery } from './recordSchemas';
import { listQueryGrams } from './searchGrams';

const RECENT_SCAN_COUNT = 400;
const FIRST_CURSOR = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];
const NEWEST_FIRST = 'ORDER BY published_at DESC, id DESC';

export interface PublicationKey {
  id: string;
  publishedAt: Date;
}

/**
 * Returns the newest `limit` publications after the cursor that contain every word of the query.
 * A common word fills the page from the most recent rows, and a rare one has few index entries.
 * Either way the work does not grow with the table.
 */
export async function searchPublications(
  manager: EntityManager,
  { q, cursor }: PublicRecordQuery,
  limit: number,
): Promise<PublicationKey[]> {
  const keys = q.split(/\s+/).map(createSearchKey).filter(Boolean);
  if (keys.length === 0 && q.trim()) return [];

  function selectMatches(candidateClause: string, candidateParameter: unknown) {
    return manager.query<PublicationKey[]>(
      `SELECT id, published_at AS "publishedAt"
       FROM (
         SELECT id, published_at, search_text FROM publications
         WHERE (published_at, id) < ($1, $2) ${candidateClause}
       ) AS candidates
       WHERE search_text LIKE ALL ($3) ${NEWEST_FIRST} LIMIT $4`,
      [...(cursor ?? FIRST_CURSOR), keys.map((key) => `%${key}%`), limit, candidateParameter],
    );
  }

  const recentMatches = await selectMatches(`${NEWEST_FIRST} LIMIT $5`, RECENT_SCAN_COUNT);
  if (recentMatches.length === limit || keys.length === 0) return recentMatches;
  // OFFSET 0 keeps the planner from walking the date index in place of the gram index.
  return selectMatches('AND search_grams @> $5 OFFSET 0', listQueryGrams(keys));
}
