import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { iconSizes, spacing, toneColors } from '../../constants/theme';
import type { ClimbStatus } from '../../hooks/climb/useClimbStatus';
import { formatRoutePointName } from '../../i18n/formatName';
import { formatClockTime } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DaylightBar } from './DaylightBar';
import { describeDaylight, needsSunsetNote } from './describeDaylight';

export function DaylightCard({ status }: { status: ClimbStatus }) {
  const { t } = useTranslation();
  const { guidance, stageStartedAt, now } = status;
  if (!guidance?.daylight) return null;

  const { daylight, destination, finishEta, lateFinishEta } = guidance;
  const tone = daylight.level === 'ample' ? 'default' : 'warning';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SunHorizonIcon size={iconSizes.md} color={toneColors[tone]} weight="fill" />
        <AppText variant="control" tone={tone} style={styles.title}>
          {describeDaylight(daylight, now, t)}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {daylight.sunriseAt === null
            ? t('climb.daylight.sunset', { time: formatClockTime(daylight.sunsetAt) })
            : t('climb.daylight.sunrise', { time: formatClockTime(daylight.sunriseAt) })}
        </AppText>
      </View>
      <DaylightBar {...guidance} daylight={daylight} startedAt={stageStartedAt} now={now} />
      <View>
        {needsSunsetNote(daylight) && (
          <AppText variant="captionStrong" tone="warning">
            {t('climb.daylight.afterSunset')}
          </AppText>
        )}
        <AppText variant="caption" tone="secondary">
          {t(destination.isOvernightStop ? 'climb.daylight.stageFinish' : 'climb.daylight.finish', {
            name: formatRoutePointName(destination),
            finish: formatClockTime(finishEta),
            late: formatClockTime(lateFinishEta),
          })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
