import { useRouter } from 'expo-router';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PlacePoint } from '../../domain/place/placePoint';
import { formatPlaceName, formatSecondaryPlaceName } from '../../i18n/formatName';
import { formatInteger } from '../../i18n/formatQuantity';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface PlacePanelProps {
  place: PlacePoint;
  onAddToPlan(place: PlacePoint): void;
}

export function PlacePanel({ place, onAddToPlan }: PlacePanelProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const secondaryName = formatSecondaryPlaceName(place);

  return (
    <>
      <View style={styles.summary}>
        <View style={styles.names}>
          <AppText variant="label">{t(`map.kinds.${place.kind}`)}</AppText>
          <AppText role="heading" variant="heading">
            {formatPlaceName(place)}
          </AppText>
          {secondaryName && (
            <AppText variant="caption" tone="secondary">
              {secondaryName}
            </AppText>
          )}
        </View>
        <AppText variant="title">
          {formatInteger(place.elevationM)}
          <AppText variant="caption" tone="secondary">
            {' m'}
          </AppText>
        </AppText>
      </View>
      <ButtonRow>
        <Button icon={PlusIcon} label={t('map.addToPlan')} onPress={() => onAddToPlan(place)} />
        <Button
          variant="secondary"
          icon={CloudSunIcon}
          label={t('map.weather')}
          onPress={() => router.push(`/weather/${place.id}`)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  names: { flex: 1 },
});
