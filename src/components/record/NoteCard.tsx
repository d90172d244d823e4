import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { NoteView } from '../../domain/record/recordView';
import { formatDateTime } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface NoteCardProps {
  note: NoteView;
  badge?: ReactNode;
  action?: ReactNode;
}

export function NoteCard({ note, badge, action }: NoteCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="caption" tone="secondary">
          {formatDateTime(note.at)}
        </AppText>
        <AppText selectable>{note.text}</AppText>
        {badge}
      </View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
