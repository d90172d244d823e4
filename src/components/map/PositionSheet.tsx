import { setStringAsync } from 'expo-clipboard';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Route } from '../../domain/route/route';
import type { DisplayedPosition } from '../../hooks/map/usePosition';
import { usePositionElevation } from '../../hooks/map/usePositionElevation';
import { formatError } from '../../i18n/formatError';
import { formatCoordinate, formatInteger } from '../../i18n/formatQuantity';
import { formatAge, formatClockTime } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Sheet } from '../common/Sheet';
import { StatRow } from '../common/StatRow';

interface PositionSheetProps {
  position: DisplayedPosition;
  route: Route | null;
  onClose(): void;
}

function Degrees({ label, valueDeg }: { label: string; valueDeg: number }) {
  return (
    <View accessible>
      <AppText variant="label">{label}</AppText>
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit selectable>
        {`${Math.abs(valueDeg).toFixed(5)}°`}
      </AppText>
    </View>
  );
}

/** The position in large type, to read to rescuers. */
export function PositionSheet({ position, route, onClose }: PositionSheetProps) {
  const { t } = useTranslation();
  const { fix, isStale, now } = position;
  const elevation = usePositionElevation(fix, route);
  const copy = useMutation({ mutationFn: () => setStringAsync(formatCoordinate(fix)) });

  return (
    <Sheet
      isOpen
      title={t('map.position.title')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon={copy.isSuccess ? CheckIcon : CopyIcon}
          label={t(copy.isSuccess ? 'map.position.copied' : 'map.position.copy')}
          onPress={copy.mutate}
        />
      }
    >
      {isStale && (
        <Banner
          tone="warning"
          title={t('map.position.stale', { age: formatAge(fix.at, now) })}
          message={t('map.position.staleAdvice')}
        />
      )}
      <Degrees label={t(`map.position.${fix.lat < 0 ? 'south' : 'north'}`)} valueDeg={fix.lat} />
      <Degrees label={t(`map.position.${fix.lon < 0 ? 'west' : 'east'}`)} valueDeg={fix.lon} />
      <StatRow
        stats={[
          {
            label: t(elevation?.isFromGps ? 'map.position.gpsElevation' : 'map.position.elevation'),
            value: elevation ? formatInteger(elevation.elevationM) : '–',
            unit: 'm',
          },
          {
            label: t('map.position.accuracy'),
            value: `±${formatInteger(fix.accuracyM)}`,
            unit: 'm',
          },
          { label: t('map.position.measuredAt'), value: formatClockTime(fix.at) },
        ]}
      />
      <AppText variant="caption" tone="secondary">
        {t('map.position.rescueAdvice')}
        {elevation?.isFromGps && ` ${t('map.position.gpsElevationAdvice')}`}
      </AppText>
      {copy.error && <FieldError message={formatError(copy.error)} />}
    </Sheet>
  );
}
