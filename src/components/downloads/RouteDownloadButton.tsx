import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';

import type { Route } from '../../domain/route/route';
import { useRouteDownload } from '../../hooks/map/useRouteDownload';
import { formatPercent } from '../../i18n/formatQuantity';
import { Button } from '../common/Button';

interface RouteDownloadButtonProps {
  planId: string;
  route: Route;
  isCompact?: boolean;
}

/** Pressing it while the map is saved fills in whatever the route's corridor lacks. */
export function RouteDownloadButton({ planId, route, isCompact }: RouteDownloadButtonProps) {
  const { t } = useTranslation();
  const { status, progressFraction, start } = useRouteDownload(planId, route);
  const labels: Partial<Record<typeof status, string>> = {
    downloading: t('downloads.saving', { percent: formatPercent(progressFraction) }),
    ready: t('downloads.mapSaved'),
  };
  return (
    <Button
      variant="secondary"
      icon={status === 'ready' ? CheckIcon : undefined}
      label={labels[status] ?? t('downloads.downloadRoute')}
      isCompact={isCompact}
      isDisabled={route.path.length === 0 || status === 'downloading'}
      onPress={start}
    />
  );
}
