import type { Icon } from 'phosphor-react-native';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, spacing } from '../../constants/theme';
import { useOpenSystemSettings } from '../../hooks/climb/useOpenSystemSettings';
import type { SystemSettingsScreen } from '../../services/systemSettings';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

interface GpsTipProps {
  icon: Icon;
  /** Names the tip's text. A tip about a system screen also opens that screen. */
  topic: SystemSettingsScreen | 'keepOpen' | 'sky' | 'saveBattery';
  needsAttention?: boolean;
}

export function GpsTip({ icon: TipIcon, topic, needsAttention = false }: GpsTipProps) {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const hasSystemScreen = topic !== 'keepOpen' && topic !== 'sky' && topic !== 'saveBattery';

  return (
    <Card>
      <View style={styles.row}>
        <TipIcon size={iconSizes.lg} color={needsAttention ? colors.warning : colors.primary} />
        <View style={styles.text}>
          <AppText role="heading" variant="bodyStrong">
            {t(`climb.gpsTips.${topic}.title`)}
          </AppText>
          {needsAttention && (
            <Badge tone="warning" icon={WarningIcon} label={t('climb.gpsTips.needsAttention')} />
          )}
          <AppText variant="caption" tone="secondary">
            {t(`climb.gpsTips.${topic}.message`)}
          </AppText>
        </View>
      </View>
      {hasSystemScreen && (
        <Button
          variant="secondary"
          isCompact
          icon={ArrowSquareOutIcon}
          label={t(`climb.gpsTips.${topic}.action`)}
          onPress={() => openSystemSettings(topic)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
