import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../domain/plan/plan';
import { useRouteDownload } from '../../hooks/map/useRouteDownload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatPercent } from '../../i18n/formatQuantity';
import { CheckRow } from './CheckRow';

export function MapCheck({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, progressFraction, start } = useRouteDownload(plan.id, plan.route);

  switch (status) {
    case 'checking':
      return <CheckRow icon={MapTrifoldIcon} title={t('climb.checks.map.checking')} isPending />;
    case 'ready':
      return <CheckRow icon={MapTrifoldIcon} title={t('climb.checks.map.saved')} />;
    case 'downloading':
      return (
        <CheckRow
          icon={MapTrifoldIcon}
          title={t('climb.checks.map.downloading', { percent: formatPercent(progressFraction) })}
          subtitle={isOnline ? null : t('climb.checks.map.waiting')}
          isPending
        />
      );
    case 'none':
    case 'failed':
      return (
        <CheckRow
          icon={MapTrifoldIcon}
          title={t(status === 'failed' ? 'climb.checks.map.failed' : 'climb.checks.map.missing')}
          subtitle={t('climb.checks.map.missingDetail')}
          fix={{ label: t('climb.checks.map.download'), onPress: start }}
        />
      );
  }
}
