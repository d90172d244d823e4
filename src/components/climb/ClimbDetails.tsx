import type { TFunction } from 'i18next';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getElevationProfile } from '../../domain/route/routeProfile';
import type { ClimbStatus } from '../../hooks/climb/useClimbStatus';
import { formatTimeFromNow } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ElevationProfile } from '../common/ElevationProfile';
import { JapanTimeHint } from '../common/JapanTimeHint';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ClimbTimeline } from './ClimbTimeline';
import { DaylightCard } from './DaylightCard';
import { UpdateDescentSheet } from './UpdateDescentSheet';

function describePace(paceFactor: number, t: TFunction): string {
  const percent = Math.round(Math.abs(paceFactor - 1) * 100);
  if (percent === 0) return t('climb.details.standardPace');
  return t(paceFactor > 1 ? 'climb.details.slower' : 'climb.details.faster', { percent });
}

interface ClimbDetailsProps {
  status: ClimbStatus;
  /** Adds the daylight card, and puts the arrival times before the elevation profile. */
  isCompact: boolean;
}

/** The content of the expanded sheet. */
export function ClimbDetails({ status, isCompact }: ClimbDetailsProps) {
  const { t } = useTranslation();
  const [isDescentSheetOpen, setIsDescentSheetOpen] = useState(false);
  const { climb, guidance, now } = status;
  const profile = guidance && (
    <ElevationProfile points={getElevationProfile(guidance.route)} progressM={guidance.progressM} />
  );

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t(guidance ? 'climb.details.title' : 'climb.summary.noRoute')}
        </AppText>
        <View>{guidance && <Badge label={describePace(status.paceFactor, t)} />}</View>
      </View>
      {!isCompact && profile}
      {guidance ? (
        <ClimbTimeline guidance={guidance} now={now} />
      ) : (
        <AppText tone="secondary">{t('climb.details.noRouteMessage')}</AppText>
      )}
      {isCompact && <DaylightCard status={status} />}
      {isCompact && profile}
      <ListGroup>
        <ListRow
          icon={ClockCountdownIcon}
          title={t('climb.descent.field')}
          value={formatTimeFromNow(climb.plannedDescentAt, now)}
          onPress={() => setIsDescentSheetOpen(true)}
        />
        {climb.escapeNote !== '' && (
          <ListRow
            icon={SignpostIcon}
            title={t('climb.details.escapeRoute')}
            subtitle={climb.escapeNote}
          />
        )}
      </ListGroup>
      <JapanTimeHint />
      {isDescentSheetOpen && (
        <UpdateDescentSheet climb={climb} onClose={() => setIsDescentSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
