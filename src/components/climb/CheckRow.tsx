import type { Icon } from 'phosphor-react-native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors, iconSizes } from '../../constants/theme';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';

interface CheckRowProps {
  icon: Icon;
  title: string;
  subtitle?: string | null;
  /** Makes the row a problem. */
  fix?: { label?: string; onPress(): void };
  isPending?: boolean;
}

export function CheckRow({ icon, title, subtitle, fix, isPending = false }: CheckRowProps) {
  const { t } = useTranslation();

  function renderResult() {
    if (isPending) return <ActivityIndicator aria-hidden color={colors.textSecondary} />;
    if (!fix) {
      return (
        <View accessible role="img" aria-label={t('climb.checks.passed')}>
          <CheckCircleIcon size={iconSizes.lg} color={colors.primary} weight="fill" />
        </View>
      );
    }
    const label = fix.label ?? t('climb.checks.fix');
    return (
      <Button
        variant="link"
        label={label}
        accessibilityLabel={`${label}: ${title}`}
        onPress={fix.onPress}
      />
    );
  }

  return (
    <ListRow
      icon={icon}
      tone={fix ? 'warning' : 'secondary'}
      title={title}
      subtitle={subtitle}
      trailing={renderResult()}
    />
  );
}
