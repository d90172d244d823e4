import type { Icon } from 'phosphor-react-native';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { CloudFogIcon } from 'phosphor-react-native/src/icons/CloudFog';
import { CloudLightningIcon } from 'phosphor-react-native/src/icons/CloudLightning';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { CloudSnowIcon } from 'phosphor-react-native/src/icons/CloudSnow';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { PersonSimpleHikeIcon } from 'phosphor-react-native/src/icons/PersonSimpleHike';
import { SnowflakeIcon } from 'phosphor-react-native/src/icons/Snowflake';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { ThermometerSimpleIcon } from 'phosphor-react-native/src/icons/ThermometerSimple';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  iconSizes,
  radii,
  sizes,
  spacing,
  toneColors,
  toneTints,
  type Tone,
} from '../../constants/theme';
import type { Instant } from '../../domain/time/instant';
import { getJapanDate } from '../../domain/time/japanTime';
import {
  getForecastDayStart,
  hasDayPassed,
  type ClimbIndex,
  type ForecastDay,
  type WeatherCondition,
} from '../../domain/weather/forecast';
import { joinDetails } from '../../i18n/formatQuantity';
import { formatDate } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';

const CONDITION_ICON_SIZE = 40;

const CONDITION_ICONS: Record<WeatherCondition, Icon> = {
  clear: SunIcon,
  partlyCloudy: CloudSunIcon,
  cloudy: CloudIcon,
  fog: CloudFogIcon,
  rain: CloudRainIcon,
  sleet: CloudSnowIcon,
  snow: SnowflakeIcon,
  thunderstorm: CloudLightningIcon,
};

const INDEX_TONES: Record<ClimbIndex, Tone> = { A: 'primary', B: 'warning', C: 'danger' };

interface MeasurementProps {
  icon: Icon;
  name: string;
  value: string;
  tone: Tone;
}

function Measurement({ icon: MeasurementIcon, name, value, tone }: MeasurementProps) {
  return (
    <View accessible role="img" aria-label={`${name} ${value}`} style={styles.measurement}>
      <MeasurementIcon size={iconSizes.md} color={colors.textSecondary} />
      <AppText variant="bodyStrong" tone={tone}>
        {value}
      </AppText>
    </View>
  );
}

interface ForecastDayCardProps {
  day: ForecastDay;
  now: Instant;
  isClimbDay: boolean;
}

export function ForecastDayCard({ day, now, isClimbDay }: ForecastDayCardProps) {
  const { t } = useTranslation();
  const ConditionIcon = CONDITION_ICONS[day.weather];
  // A day that has passed loses its colour, so that an old "A" is not taken for today's.
  const hasPassed = hasDayPassed(day, now);
  const textTone = hasPassed ? 'muted' : 'default';
  const indexTone = hasPassed ? 'muted' : INDEX_TONES[day.climbIndex];
  const date = formatDate(getForecastDayStart(day));

  return (
    <Card style={isClimbDay && !hasPassed && styles.climbDay}>
      {isClimbDay && (
        <Badge icon={PersonSimpleHikeIcon} label={t('weather.climbDay')} tone="default" />
      )}
      <View style={styles.row}>
        <ConditionIcon size={CONDITION_ICON_SIZE} color={toneColors[textTone]} />
        <View style={styles.summary}>
          <AppText role="heading" variant="bodyStrong" tone={textTone}>
            {day.date === getJapanDate(now) ? t('weather.today', { date }) : date}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {joinDetails(hasPassed && t('weather.pastDay'), t(`weather.conditions.${day.weather}`))}
          </AppText>
        </View>
        <View style={[styles.index, { backgroundColor: toneTints[indexTone] }]}>
          <AppText variant="stat" tone={indexTone} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {day.climbIndex}
          </AppText>
        </View>
      </View>
      <View style={[styles.row, styles.details]}>
        <Measurement
          icon={ThermometerSimpleIcon}
          name={t('weather.temperature')}
          value={`${String(day.tempC).replace('-', '−')} °C`}
          tone={textTone}
        />
        <Measurement
          icon={WindIcon}
          name={t('weather.wind')}
          value={`${day.wind} m/s`}
          tone={textTone}
        />
        <AppText variant="captionStrong" tone={indexTone} style={styles.verdict}>
          {t(`weather.indexes.${day.climbIndex}`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  climbDay: { borderColor: colors.textSecondary },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  summary: { flex: 1 },
  index: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  details: { flexWrap: 'wrap', rowGap: spacing.xs },
  measurement: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  verdict: { marginLeft: 'auto' },
});
