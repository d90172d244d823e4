import { WatchIcon } from 'phosphor-react-native/src/icons/Watch';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { useWatchConnection } from '../../hooks/watch/useWatchConnection';
import type { Wearable } from '../../services/wearable';
import { ListRow } from '../common/ListRow';

function ConnectionRow({ wearable }: { wearable: Wearable }) {
  const { t } = useTranslation();
  const { data, isError } = useWatchConnection(wearable);
  const connection = isError ? 'unknown' : data;

  return (
    <ListRow
      icon={WatchIcon}
      tone={connection === 'connected' ? 'primary' : 'secondary'}
      title={t('watch.title')}
      subtitle={t(`watch.connection.${connection ?? 'checking'}`)}
    />
  );
}

/** Renders nothing on iOS, which Wear OS apps cannot reach. */
export function WatchStatusRow() {
  const { wearable } = useRuntime().services;
  return wearable && <ConnectionRow wearable={wearable} />;
}
