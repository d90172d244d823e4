import type { PlanSummary } from '../../domain/plan/plan';
import type { MapArea } from '../../domain/tiles/mapArea';
import type { ZoomRange } from '../../domain/tiles/zoomRange';
import { formatPlaceName } from '../../i18n/formatName';
import { formatBytes, joinDetails } from '../../i18n/formatQuantity';
import { formatShortDate } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';

/** "10–16" */
export function formatZoomRange({ minZoom, maxZoom }: ZoomRange): string {
  return minZoom === maxZoom ? String(minZoom) : `${minZoom}–${maxZoom}`;
}

/** A route shows its plan's title only to the account that can see the plan. */
export function formatAreaTitle(area: MapArea, plans: PlanSummary[] = []): string {
  const { kind, sourceId, name, englishName } = area;
  const planTitle = plans.find(({ id }) => id === sourceId)?.title;
  if (planTitle) return planTitle;
  if (name === null)
    return i18n.t(kind === 'route' ? 'downloads.routeMap' : 'downloads.customArea');
  const placeName = formatPlaceName({ name, englishName });
  return kind === 'readyMade' ? placeName : i18n.t('downloads.areaAround', { name: placeName });
}

/** "142 MB · zoom 10–16 · saved 2 Aug" */
export function formatSavedArea(area: MapArea): string {
  return joinDetails(
    formatBytes(area.sizeBytes),
    i18n.t('downloads.zoomRange', { range: formatZoomRange(area) }),
    area.downloadedAt !== null &&
      i18n.t('downloads.savedOn', { date: formatShortDate(area.downloadedAt) }),
  );
}
