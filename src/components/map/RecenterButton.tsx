import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { useTranslation } from 'react-i18next';

import { useLocationAccess } from '../../hooks/map/useLocationAccess';
import { useRuntime } from '../../hooks/useRuntime';
import { showErrorToast, showToast } from '../../lib/toast/showToast';
import { IconButton } from '../common/IconButton';

interface RecenterButtonProps {
  hasPosition: boolean;
  isOnMap: boolean;
  isFollowing: boolean;
  onRecenter(): void;
}

/** Follows the position, and first asks for location access when that is missing. */
export function RecenterButton({
  hasPosition,
  isOnMap,
  isFollowing,
  onRecenter,
}: RecenterButtonProps) {
  const { t } = useTranslation();
  const { position } = useRuntime();
  const { permission, isEnabled } = useLocationAccess();
  const hasAccess = permission === 'granted' && isEnabled;

  function handlePress(): void {
    onRecenter();
    if (!hasAccess) position.requestAccess().catch(showErrorToast);
    else if (!hasPosition) showToast(t('map.position.searching'));
    else if (!isOnMap) showToast(t('map.position.outsideJapan'), 'error');
  }

  return (
    <IconButton
      variant="floating"
      icon={hasAccess || permission === 'undetermined' ? CrosshairIcon : GpsSlashIcon}
      label={t('map.followPosition')}
      isSelected={isFollowing}
      onPress={handlePress}
    />
  );
}
