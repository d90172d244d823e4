import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { NoteView } from '../../domain/record/recordView';
import { formatDateTime } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface NoteCardProps {
  note: NoteView;
  /** Beside the time. */
  action?: ReactNode;
  /** Below the text. */
  children?: ReactNode;
}

export function NoteCard({ note, action, children }: NoteCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="caption" tone="secondary" style={styles.time}>
          {formatDateTime(note.at)}
        </AppText>
        {action}
      </View>
      <AppText selectable>{note.text}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
});
