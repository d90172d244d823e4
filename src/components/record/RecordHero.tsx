import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, spacing } from '../../constants/theme';
import type { RecordView } from '../../domain/record/recordView';
import { getJapanDayDifference } from '../../domain/time/japanTime';
import { joinDetails } from '../../i18n/formatQuantity';
import { formatFullDate } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { RecordCover } from './RecordCover';

const COVER_HEIGHT = 210;
const TITLE_OVERLAP = 44;

/** The cover, fading into the page under the title so that text is legible on any photo. */
export function RecordHero({ record }: { record: RecordView }) {
  const { t } = useTranslation();
  const gradientId = useId();
  const height = COVER_HEIGHT + useSafeAreaInsets().top;
  const days = getJapanDayDifference(record.startedAt, record.endedAt) + 1;
  return (
    <View>
      <RecordCover record={record} groundColor={colors.background} style={{ height }} />
      <Svg aria-hidden width="100%" height={height + 1} style={styles.fade}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.4} />
            <Stop offset={0.25} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.55} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.82} stopColor={colors.background} stopOpacity={0.7} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {record.title}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {joinDetails(
            record.authorName,
            formatFullDate(record.startedAt),
            days === 1 ? t('record.dayTrip') : t('record.tripDays', { days, nights: days - 1 }),
            record.status && t(`record.status.${record.status}`),
          )}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute' },
  text: { gap: 2, marginTop: -TITLE_OVERLAP, paddingHorizontal: spacing.page },
});
