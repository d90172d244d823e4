import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { SHARE_INTERVALS_MIN, type User } from '../../domain/user/user';
import { useSharingSwitch } from '../../hooks/sharing/useSharingSwitch';
import { useRuntime } from '../../hooks/useRuntime';
import { showErrorToast } from '../../lib/toast/showToast';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { Switch } from '../common/Switch';
import { SharingConsentSheet } from './SharingConsentSheet';

export function SharingSwitchCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const { sharing } = useRuntime();
  const { requestTurnOn, turnOff, consentSheetProps } = useSharingSwitch();
  const intervalChange = useMutation({
    mutationFn: sharing.setIntervalMin,
    onError: showErrorToast,
  });

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{t('sharing.switchLabel')}</AppText>
          <AppText variant="caption" tone="secondary">
            {t('sharing.switchHint')}
          </AppText>
        </View>
        <Switch
          label={t('sharing.switchLabel')}
          value={user.shareEnabled}
          onChange={(isEnabled) => (isEnabled ? requestTurnOn() : turnOff())}
        />
      </View>
      <SegmentedControl
        label={t('sharing.intervalLabel')}
        options={SHARE_INTERVALS_MIN.map((intervalMin) => ({
          value: intervalMin,
          label: t('sharing.intervalOption', { intervalMin }),
        }))}
        value={user.shareIntervalMin}
        onChange={(intervalMin) => intervalChange.mutate(intervalMin)}
      />
      <SharingConsentSheet {...consentSheetProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
