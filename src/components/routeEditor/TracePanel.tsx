import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getElement } from '../../domain/geo/getElement';
import { getRouteLegs } from '../../domain/route/routeLegs';
import type { RouteEditor } from '../../hooks/routeEditor/useRouteEditor';
import { formatRoutePointName } from '../../i18n/formatName';
import { formatDistance, formatTotals } from '../../i18n/formatQuantity';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Sheet } from '../common/Sheet';

/** The leg being traced, which ends at route point `seq`. */
export function TracePanel({ editor, seq }: { editor: RouteEditor; seq: number }) {
  const { t } = useTranslation();
  const { from, to, distanceM, ascentM, standardMin } = getElement(
    getRouteLegs(editor.route),
    seq - 1,
  );

  return (
    <View style={styles.panel}>
      <View>
        <AppText role="heading" variant="bodyStrong" numberOfLines={2}>
          {`${formatRoutePointName(from)} → ${formatRoutePointName(to)}`}
        </AppText>
        <AppText variant="captionStrong" tone="primary">
          {formatTotals(distanceM, ascentM, standardMin)}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {t('routeEditor.trace.advice')}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('routeEditor.trace.stop')}
          onPress={editor.resetMode}
        />
        <Button
          icon={CheckIcon}
          label={t('routeEditor.trace.finishLeg')}
          onPress={editor.finishLeg}
        />
      </ButtonRow>
      {editor.unconfirmedGapM !== null && (
        <Sheet
          isOpen
          title={t('routeEditor.trace.gapTitle', {
            distance: formatDistance(editor.unconfirmedGapM),
          })}
          onClose={editor.rejectGap}
          footer={
            <>
              <Button label={t('routeEditor.trace.keepTracing')} onPress={editor.rejectGap} />
              <Button
                variant="text"
                label={t('routeEditor.trace.acceptGap')}
                onPress={editor.acceptGap}
              />
            </>
          }
        >
          <AppText tone="secondary">{t('routeEditor.trace.gapMessage')}</AppText>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.page },
});
