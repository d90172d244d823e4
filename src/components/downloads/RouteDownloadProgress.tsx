import { useTranslation } from 'react-i18next';

import type { Route } from '../../domain/route/route';
import { useRouteDownload } from '../../hooks/map/useRouteDownload';
import { Card } from '../common/Card';
import { DownloadProgress } from './DownloadProgress';

/** Renders nothing unless the plan's map is downloading or has failed. */
export function RouteDownloadProgress({ planId, route }: { planId: string; route: Route }) {
  const { t } = useTranslation();
  const { area, start } = useRouteDownload(planId, route);
  if (!area || area.status === 'ready') return null;
  return (
    <Card>
      {/* The route may have changed since the failure, so a retry is a new download. */}
      <DownloadProgress title={t('downloads.routeMap')} area={area} onRetry={start} />
    </Card>
  );
}
