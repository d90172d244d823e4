import { useMutation } from '@tanstack/react-query';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useTranslation } from 'react-i18next';

import { useLocationAccess } from '../../hooks/map/useLocationAccess';
import { useRuntime } from '../../hooks/useRuntime';
import { showErrorToast } from '../../lib/toast/showToast';
import { CheckRow } from './CheckRow';

export function LocationCheck() {
  const { t } = useTranslation();
  const { position } = useRuntime();
  const { permission, isEnabled } = useLocationAccess();
  const request = useMutation({ mutationFn: position.requestAccess, onError: showErrorToast });

  if (permission !== 'granted') {
    return (
      <CheckRow
        icon={NavigationArrowIcon}
        title={t('climb.checks.location.denied')}
        subtitle={t('climb.checks.location.deniedDetail')}
        fix={{ label: t('climb.checks.allow'), onPress: request.mutate }}
      />
    );
  }
  if (!isEnabled) {
    return (
      <CheckRow
        icon={NavigationArrowIcon}
        title={t('climb.checks.location.switchedOff')}
        subtitle={t('climb.checks.location.switchedOffDetail')}
        fix={{ onPress: request.mutate }}
      />
    );
  }
  return <CheckRow icon={NavigationArrowIcon} title={t('climb.checks.location.allowed')} />;
}
