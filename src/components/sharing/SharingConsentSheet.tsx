import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../common/ConfirmSheet';

interface SharingConsentSheetProps {
  isOpen: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function SharingConsentSheet(props: SharingConsentSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('sharing.consent.title')}
      message={t('sharing.consent.message')}
      confirmLabel={t('sharing.consent.confirm')}
      {...props}
    />
  );
}
