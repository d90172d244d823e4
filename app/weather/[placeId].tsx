import { useLocalSearchParams } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../src/components/common/IconButton';
import { Screen } from '../../src/components/common/Screen';
import { Skeleton } from '../../src/components/common/Skeleton';
import { ForecastList } from '../../src/components/weather/ForecastList';
import { ForecastStatus } from '../../src/components/weather/ForecastStatus';
import { MissingForecast } from '../../src/components/weather/MissingForecast';
import { PlaceHeading } from '../../src/components/weather/PlaceHeading';
import { usePlan } from '../../src/hooks/plans/usePlan';
import { useForecast } from '../../src/hooks/weather/useForecast';
import { usePlace } from '../../src/hooks/weather/usePlace';

const SKELETON_HEIGHTS = [116, 116, 116];

export default function WeatherScreen() {
  const { t } = useTranslation();
  const { placeId, planId } = useLocalSearchParams<{ placeId: string; planId?: string }>();
  const plan = usePlan(planId ?? null).data ?? null;
  const { forecast, failure, isRefreshing, refresh } = useForecast(placeId);
  const catalogPlace = usePlace(placeId);
  const place = forecast?.place ?? catalogPlace;

  const refreshButton = forecast && failure === null && (
    <IconButton icon={ArrowClockwiseIcon} label={t('weather.refresh')} onPress={refresh} />
  );

  return (
    <Screen title={t('weather.title')} action={refreshButton}>
      {place && <PlaceHeading place={place} />}
      {forecast && (
        <>
          <ForecastStatus
            forecast={forecast}
            failure={failure}
            isRefreshing={isRefreshing}
            onRetry={refresh}
          />
          <ForecastList forecast={forecast} climbPeriod={plan} />
        </>
      )}
      {!forecast && failure && <MissingForecast failure={failure} onRetry={refresh} />}
      {!forecast && !failure && <Skeleton heights={SKELETON_HEIGHTS} />}
    </Screen>
  );
}
