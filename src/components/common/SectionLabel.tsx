import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="label" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.xs } });
