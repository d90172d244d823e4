import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../../hooks/useGoBack';
import { IconButton } from './IconButton';

interface BackButtonProps {
  variant?: 'plain' | 'floating';
  onPress?(): void;
}

export function BackButton({ variant, onPress }: BackButtonProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      icon={CaretLeftIcon}
      label={t('common.back')}
      variant={variant}
      onPress={onPress ?? goBack}
    />
  );
}
