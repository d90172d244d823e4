import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { showErrorToast } from '../../lib/toast/showToast';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function MediaPermissionSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const { systemSettings } = useRuntime().services;

  function openSettings() {
    onClose();
    systemSettings.open('app').catch(showErrorToast);
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('record.capture.permissionTitle')}
      message={t('record.capture.permissionMessage')}
      confirmLabel={t('common.openSettings')}
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}
