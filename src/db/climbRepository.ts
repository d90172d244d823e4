import type { Climb } from '../domain/climb/climb';
import type { SqlExecutor, SqlValue } from '../services/sqlConnection';

interface ClimbRow extends Omit<
  Climb,
  'route' | 'hasChangedRoute' | 'earlierPassages' | 'navigation'
> {
  routeJson: string;
  hasChangedRoute: number;
  earlierPassagesJson: string;
  navigationJson: string;
}

async function findClimbWhere(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<Climb | null> {
  const [row] = await executor.getAll<ClimbRow>(
    `SELECT id, user_id AS userId, plan_id AS planId, title, state, started_at AS startedAt,
       ended_at AS endedAt, planned_descent_at AS plannedDescentAt, party_size AS partySize, gear,
       escape_note AS escapeNote, distance_m AS distanceM, ascent_m AS ascentM,
       pace_factor AS paceFactor, revision, route_revision AS routeRevision,
       navigation_json AS navigationJson, route_json AS routeJson,
       has_changed_route AS hasChangedRoute, earlier_passages_json AS earlierPassagesJson
     FROM climbs JOIN climb_routes ON climb_id = id WHERE ${condition}`,
    parameters,
  );
  if (!row) return null;
  const { routeJson, earlierPassagesJson, navigationJson, ...columns } = row;
  return {
    ...columns,
    route: JSON.parse(routeJson),
    hasChangedRoute: columns.hasChangedRoute === 1,
    earlierPassages: JSON.parse(earlierPassagesJson),
    navigation: JSON.parse(navigationJson),
  };
}

export function findClimb(executor: SqlExecutor, climbId: string): Promise<Climb | null> {
  return findClimbWhere(executor, 'id = ?', [climbId]);
}

/** Returns the phone's active or paused climb, whichever account owns it. */
export function findOpenClimb(executor: SqlExecutor): Promise<Climb | null> {
  return findClimbWhere(executor, `state <> 'finished'`, []);
}

export async function findClimbOwnerId(
  executor: SqlExecutor,
  climbId: string,
): Promise<string | null> {
  const [row] = await executor.getAll<{ userId: string | null }>(
    'SELECT user_id AS userId FROM climbs WHERE id = ?',
    [climbId],
  );
  return row?.userId ?? null;
}

/** Writes everything but the route. A stored climb keeps its owner, whatever `climb.userId` is. */
export async function saveClimb(executor: SqlExecutor, climb: Climb): Promise<void> {
  await executor.run(
    `INSERT INTO climbs (id, user_id, plan_id, title, state, started_at, ended_at,
       planned_descent_at, party_size, gear, escape_note, distance_m, ascent_m, pace_factor,
       revision, route_revision, navigation_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title, state = excluded.state, ended_at = excluded.ended_at,
       planned_descent_at = excluded.planned_descent_at, distance_m = excluded.distance_m,
       ascent_m = excluded.ascent_m, pace_factor = excluded.pace_factor,
       revision = excluded.revision, route_revision = excluded.route_revision,
       navigation_json = excluded.navigation_json`,
    [
      climb.id,
      climb.userId,
      climb.planId,
      climb.title,
      climb.state,
      climb.startedAt,
      climb.endedAt,
      climb.plannedDescentAt,
      climb.partySize,
      climb.gear,
      climb.escapeNote,
      climb.distanceM,
      climb.ascentM,
      climb.paceFactor,
      climb.revision,
      climb.routeRevision,
      JSON.stringify(climb.navigation),
    ],
  );
}

export async function saveClimbRoute(executor: SqlExecutor, climb: Climb): Promise<void> {
  await executor.run(
    `REPLACE INTO climb_routes (climb_id, route_json, has_changed_route, earlier_passages_json)
     VALUES (?, ?, ?, ?)`,
    [
      climb.id,
      JSON.stringify(climb.route),
      Number(climb.hasChangedRoute),
      JSON.stringify(climb.earlierPassages),
    ],
  );
}

/** Also deletes the climb's route and track points. */
export async function deleteClimb(executor: SqlExecutor, climbId: string): Promise<void> {
  await executor.run('DELETE FROM climbs WHERE id = ?', [climbId]);
}
