import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatError } from '../../i18n/formatError';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The failure of the last attempt, such as a mutation's `error`. */
  error?: unknown;
  /** The sheet stays open until the caller closes it. */
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        variant="text"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={buttons}>
      {message ? <AppText tone="secondary">{message}</AppText> : null}
      {children}
      {error ? <FieldError message={formatError(error)} /> : null}
    </Sheet>
  );
}
