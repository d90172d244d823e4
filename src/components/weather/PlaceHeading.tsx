import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PlacePoint } from '../../domain/place/placePoint';
import { formatPlaceName, formatSecondaryPlaceName } from '../../i18n/formatName';
import { formatElevation, joinDetails } from '../../i18n/formatQuantity';
import { AppText } from '../common/AppText';

export function PlaceHeading({ place }: { place: PlacePoint }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {formatPlaceName(place)}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {joinDetails(formatSecondaryPlaceName(place), formatElevation(place.elevationM))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs / 2 } });
