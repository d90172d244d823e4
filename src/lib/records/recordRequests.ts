import type { Api, ApiSchema } from '../../api/api';
import { getErrorCode } from '../../api/apiError';
import type { TrackPoint } from '../../domain/climb/trackPoint';

export interface RemoteRecord {
  detail: ApiSchema<'OwnRecordDetail'>;
  /** Null when the phone already has every point that the server has. */
  track: TrackPoint[] | null;
}

export async function fetchRecordList(api: Api): Promise<ApiSchema<'OwnRecord'>[]> {
  let page = await api.request('get', '/records/mine', {});
  const records = [...page.items];
  while (page.nextCursor !== null) {
    page = await api.request('get', '/records/mine', { query: { cursor: page.nextCursor } });
    records.push(...page.items);
  }
  return records;
}

export async function fetchTrack(api: Api, id: string): Promise<TrackPoint[]> {
  const { points } = await api.request('get', '/climbs/{id}/track-points', { path: { id } });
  return points.map((point) => ({ ...point, t: Date.parse(point.t) }));
}

/** `storedPointCount` is null when the phone has no track for the record. */
export async function fetchRecord(
  api: Api,
  id: string,
  storedPointCount: number | null,
): Promise<RemoteRecord | 'deleted' | 'absent'> {
  try {
    const detail = await api.request('get', '/records/mine/{id}', { path: { id } });
    const hasWholeTrack = storedPointCount !== null && storedPointCount >= detail.trackPointCount;
    return { detail, track: hasWholeTrack ? null : await fetchTrack(api, id) };
  } catch (error) {
    if (getErrorCode(error) === 'record_deleted') return 'deleted';
    if (getErrorCode(error) === 'not_found') return 'absent';
    throw error;
  }
}
