import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from './Card';
import { RouteTimelineRow, type TimelineItem } from './RouteTimelineRow';

/** A card of route points with their times. For a very long list, virtualise RouteTimelineRow. */
export function RouteTimeline({ items }: { items: TimelineItem[] }) {
  return (
    <Card style={styles.card}>
      {items.map((item, index) => (
        <RouteTimelineRow key={index} item={item} isLast={index === items.length - 1} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.sm } });
