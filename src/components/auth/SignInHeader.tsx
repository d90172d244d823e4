import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { AppText } from '../common/AppText';
import { RidgeArtwork } from '../common/RidgeArtwork';

/** Below this window height the picture shrinks, so that the form fits. */
const TALL_WINDOW_HEIGHT = 760;

export function SignInHeader() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isTall = height >= TALL_WINDOW_HEIGHT;

  // Under the picture, the code and its error would lie behind the keyboard.
  if (useIsKeyboardVisible()) return <View style={{ height: insets.top }} />;

  return (
    <View
      style={[
        styles.header,
        {
          height: height * (isTall ? 0.38 : 0.3),
          paddingTop: insets.top + (isTall ? spacing.xl : spacing.xs),
        },
      ]}
    >
      <RidgeArtwork palette="dusk" horizon={isTall ? 0.56 : 0.68} style={StyleSheet.absoluteFill} />
      <AppText variant="title" align="center" allowFontScaling={false}>
        {t('common.appName')}
      </AppText>
      <AppText variant={isTall ? 'body' : 'caption'} align="center" allowFontScaling={false}>
        {t('common.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.page, paddingHorizontal: spacing.sm },
});
