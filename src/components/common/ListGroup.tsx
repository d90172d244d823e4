import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from './Card';

/** A card of ListRows. Each row draws the divider above it, and the first one's is clipped. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: spacing.lg },
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
});
