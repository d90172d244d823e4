import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { EmptyState } from './EmptyState';

interface FailureScreenProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** A whole-screen failure. It needs no navigator or safe-area provider, which may have failed. */
export function FailureScreen(props: FailureScreenProps) {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon={WarningCircleIcon} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.xl },
});
