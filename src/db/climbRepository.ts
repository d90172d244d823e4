import type { Climb } from '../domain/climb/climb';
import type { SqlExecutor, SqlValue } from '../services/sqlConnection';

interface ClimbRow extends Omit<Climb, 'route' | 'earlierPassages'> {
  routeJson: string;
  earlierPassagesJson: string;
}

async function findClimbWhere(executor: SqlExecutor, condition: string, parameters: SqlValue[]) {
  const [row] = await executor.getAll<ClimbRow>(
    `SELECT id, user_id AS userId, plan_id AS planId, title, state, started_at AS startedAt,
       ended_at AS endedAt, planned_descent_at AS plannedDescentAt, party_size AS partySize, gear,
       escape_note AS escapeNote, distance_m AS distanceM, ascent_m AS ascentM,
       pace_factor AS paceFactor, revision, route_revision AS routeRevision,
       route_json AS routeJson, earlier_passages_json AS earlierPassagesJson
     FROM climbs JOIN climb_routes ON climb_id = id WHERE ${condition}`,
    parameters,
  );
  if (!row) return null;
  const { routeJson, earlierPassagesJson, ...columns } = row;
  return {
    ...columns,
    route: JSON.parse(routeJson),
    earlierPassages: JSON.parse(earlierPassagesJson),
  };
}

export function findClimb(executor: SqlExecutor, climbId: string): Promise<Climb | null> {
  return findClimbWhere(executor, 'id = ?', [climbId]);
}

/** Returns the phone's active or paused climb, whichever account owns it. */
export function findOpenClimb(executor: SqlExecutor): Promise<Climb | null> {
  return findClimbWhere(executor, `state <> 'finished'`, []);
}

/** Also deletes the climb's route and track points. */
export async function deleteClimb(executor: SqlExecutor, climbId: string): Promise<void> {
  await executor.run('DELETE FROM climbs WHERE id = ?', [climbId]);
}
