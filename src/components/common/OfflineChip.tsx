import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { joinDetails } from '../../i18n/formatQuantity';
import { Badge } from './Badge';
import { Chip } from './Chip';

interface OfflineChipProps {
  /** Follows "Offline", as in "Offline · map saved". */
  detail?: string;
  isOnMap?: boolean;
}

/** Renders nothing while the device is online. */
export function OfflineChip({ detail, isOnMap = false }: OfflineChipProps) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  const Status = isOnMap ? Chip : Badge;
  return <Status icon={CloudSlashIcon} label={joinDetails(t('common.offline'), detail)} />;
}
