import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/ui/AppText';
import { Icon, type IconName } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useAppTheme } from '../theme/useAppTheme';
import type { TabParamList } from './routeTypes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Map: 'map-outline',
  Discover: 'compass-outline',
  Events: 'calendar-blank-outline',
  Groups: 'account-group-outline',
  Profile: 'account-circle-outline',
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  function selectTab(route: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      accessibilityRole="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            accessibilityRole="tab"
            accessibilityLabel={route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
            <Icon name={TAB_ICONS[route.name as keyof TabParamList]} size={25} color={color} />
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: 4 },
  indicator: { position: 'absolute', top: 0, width: 32, height: 2 },
  label: { fontWeight: '600' },
});
