import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing } from '../../constants/theme';
import type { ClimbStatus } from '../../hooks/climb/useClimbStatus';
import { Touchable } from '../common/Touchable';
import { ClimbDetails } from './ClimbDetails';
import { ClimbHeadline } from './ClimbHeadline';
import { ClimbStats } from './ClimbStats';
import { DaylightCard } from './DaylightCard';
import { RouteActions } from './RouteActions';

const HANDLE_HEIGHT = 24;

interface ClimbSheetProps {
  status: ClimbStatus;
  /** Moves the daylight card from the collapsed sheet to the expanded one. */
  isCompact: boolean;
  showsStats: boolean;
  collapsedHeight: number;
  expandedHeight: number;
  onCollapsedHeightChange(height: number): void;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

/** The next point and the totals. Dragging or tapping it shows the arrival times instead. */
export function ClimbSheet(props: ClimbSheetProps) {
  const { status, isCompact, collapsedHeight, expandedHeight, onCollapsedHeightChange } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(
    () => [collapsedHeight, Math.max(expandedHeight, collapsedHeight + 1)],
    [collapsedHeight, expandedHeight],
  );
  const CaretIcon = isExpanded ? CaretDownIcon : CaretUpIcon;

  useFocusEffect(
    useCallback(() => {
      if (!isExpanded) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsExpanded(false);
        return true;
      });
      return () => subscription.remove();
    }, [isExpanded]),
  );

  return (
    <BottomSheet
      index={Number(isExpanded)}
      snapPoints={snapPoints}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      onAnimate={(_, toIndex) => setIsExpanded(toIndex === 1)}
      onChange={(index) => setIsExpanded(index === 1)}
    >
      <Touchable
        aria-label={t(isExpanded ? 'climb.summary.hideDetails' : 'climb.summary.showDetails')}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.handle}
      >
        <CaretIcon size={iconSizes.md} color={colors.textSecondary} weight="bold" />
      </Touchable>
      {isExpanded ? (
        <>
          <BottomSheetScrollView contentContainerStyle={styles.content}>
            <ClimbDetails status={status} isCompact={isCompact} />
          </BottomSheetScrollView>
          <RouteActions guidance={status.guidance} onRouteChanged={() => setIsExpanded(false)} />
        </>
      ) : (
        // A drag that stops exactly on a snap point reports no change. This view lets it overshoot.
        <BottomSheetView style={styles.summary}>
          <Touchable
            accessible={false}
            role="none"
            tabIndex={-1}
            onPress={() => setIsExpanded(true)}
            onLayout={({ nativeEvent }) =>
              onCollapsedHeightChange(HANDLE_HEIGHT + Math.ceil(nativeEvent.layout.height))
            }
            style={styles.content}
          >
            <ClimbHeadline status={status} />
            {props.showsStats && <ClimbStats status={status} />}
            {!isCompact && <DaylightCard status={status} />}
          </Touchable>
        </BottomSheetView>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  // The target overlaps the content's first line, to be large enough for a glove.
  handle: {
    zIndex: 1,
    height: sizes.climbTarget,
    marginBottom: HANDLE_HEIGHT - sizes.climbTarget,
    alignItems: 'center',
    paddingTop: spacing.xs,
  },
  summary: { marginTop: HANDLE_HEIGHT },
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
