import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, opacities, radii, sizes, spacing, typography } from '../../constants/theme';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { normalizePickedTime, PICKER_TIME_ZONE_NAME } from './pickerTime';

interface BarButtonProps {
  label: string;
  color: string;
  onPress(): void;
}

function BarButton({ label, color, onPress }: BarButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={[typography.bodyStrong, { color }]}>{label}</Text>
    </Pressable>
  );
}

export function IosDateTimePicker(props: DateTimePickerProps) {
  const { title, initialValue, minimum, onConfirm, onCancel } = props;
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const [date, setDate] = useState(new Date(initialValue));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.scrim} onPress={onCancel} />
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <BarButton label={t('common.cancel')} color={colors.textSecondary} onPress={onCancel} />
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <BarButton
            label={t('common.done')}
            color={colors.primary}
            onPress={() => onConfirm(normalizePickedTime(date, minimum))}
          />
        </View>
        <NativeDateTimePicker
          mode="datetime"
          display="spinner"
          themeVariant="dark"
          // British English has the 24-hour clock that the rest of the app shows.
          locale={i18n.language === 'ja' ? 'ja-JP' : 'en-GB'}
          timeZoneName={PICKER_TIME_ZONE_NAME}
          value={date}
          minimumDate={minimum === undefined ? undefined : new Date(minimum)}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    marginTop: 'auto',
    alignItems: 'center',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { ...typography.bodyStrong, flex: 1, color: colors.text, textAlign: 'center' },
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  pressed: { opacity: opacities.pressed },
});
