import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { RecordSummary } from '../../domain/record/recordView';
import { MINUTE_MS } from '../../domain/time/instant';
import { useRuntime } from '../../hooks/useRuntime';
import { formatTotals, joinDetails } from '../../i18n/formatQuantity';
import { formatDay } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RecordCover } from './RecordCover';
import { RecordStatusChip } from './RecordStatusChip';

export function RecordCard({ record }: { record: RecordSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useRuntime().services;
  const { id, title, status, startedAt, endedAt } = record;
  const byline = joinDetails(record.authorName, formatDay(startedAt, clock.now()));
  const totals = formatTotals(record.distanceM, record.ascentM, (endedAt - startedAt) / MINUTE_MS);

  return (
    <Card
      accessibilityLabel={joinDetails(
        title,
        status && t(`record.status.${status}`),
        byline,
        totals,
      )}
      onPress={() => router.push(status === 'draft' ? `/record/edit/${id}` : `/record/${id}`)}
      style={styles.card}
    >
      <RecordCover record={record} groundColor={colors.card} style={styles.cover} />
      {status && (
        <View style={styles.status}>
          <RecordStatusChip status={status} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {byline}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {totals}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  cover: { aspectRatio: 2.1 },
  status: { position: 'absolute', top: spacing.md, left: spacing.md },
  text: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
