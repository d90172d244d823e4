import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { PersonSimpleHikeIcon } from 'phosphor-react-native/src/icons/PersonSimpleHike';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, sizes, toneColors } from '../../constants/theme';
import { AppText } from './AppText';
import { IsBannerDockedContext } from './Banner';
import { Touchable } from './Touchable';

const TABS = [
  { name: 'index', icon: MapTrifoldIcon },
  { name: 'plans', icon: PathIcon },
  { name: 'climb', icon: PersonSimpleHikeIcon },
  { name: 'records', icon: ImagesIcon },
  { name: 'settings', icon: GearIcon },
] as const;

interface TabBarProps extends BottomTabBarProps {
  /** Banners, shown above the tabs, on every tab. */
  children: ReactNode;
}

export function TabBar({ state, navigation, insets, children }: TabBarProps) {
  const { t } = useTranslation();
  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // The event lets a tab's list scroll to its top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <IsBannerDockedContext value>{children}</IsBannerDockedContext>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon: TabIcon }) => {
          const isSelected = name === selectedName;
          const tone = isSelected ? 'primary' : 'muted';
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(name)}
              style={styles.tab}
            >
              <TabIcon
                size={iconSizes.lg}
                color={toneColors[tone]}
                weight={isSelected ? 'fill' : 'regular'}
              />
              <AppText variant="tabLabel" tone={tone} numberOfLines={1} allowFontScaling={false}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.background },
  tabs: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  tab: {
    flex: 1,
    minHeight: sizes.climbTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
