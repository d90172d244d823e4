import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useClimbCommand } from '../../hooks/climb/useClimbCommand';
import { RoundAction } from '../common/RoundAction';
import { NoteAction } from '../record/NoteAction';
import { PhotoAction } from '../record/PhotoAction';
import { SharingAction } from '../sharing/SharingAction';

export function ClimbActions({ isPaused, onFinish }: { isPaused: boolean; onFinish(): void }) {
  const { t } = useTranslation();
  const runCommand = useClimbCommand();
  const pauseCommand = isPaused ? 'resume' : 'pause';
  return (
    <View style={styles.row}>
      <PhotoAction />
      <NoteAction />
      <SharingAction />
      <RoundAction
        icon={isPaused ? PlayIcon : PauseIcon}
        variant={isPaused ? 'warning' : 'default'}
        label={t(`climb.actions.${pauseCommand}`)}
        onPress={() => runCommand(pauseCommand)}
      />
      <RoundAction
        icon={FlagCheckeredIcon}
        variant="primary"
        label={t('climb.actions.finish')}
        accessibilityLabel={t('climb.finish.label')}
        onPress={onFinish}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    padding: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
