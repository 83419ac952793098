import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../components/ui';
import { spacing, TAB_BAR_HEIGHT, themes, useTheme, type IconName } from '../styles';
import type { TabParamList } from './types';

const tabs = {
  Explore: { labelKey: 'explore', icon: 'compass' },
  Feed: { labelKey: 'feed', icon: 'play-circle' },
  Saved: { labelKey: 'saved', icon: 'bookmark' },
  MyMaps: { labelKey: 'myMaps', icon: 'map' },
  Profile: { labelKey: 'profile', icon: 'person' },
} as const satisfies Record<keyof TabParamList, { labelKey: string; icon: IconName }>;

/** Dark under the Feed. A tab's `tabBarBadge` option shows as a dot. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { colors } = state.routes[state.index]?.name === 'Feed' ? themes.dark : theme;

  return (
    <View
      accessibilityRole="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { labelKey, icon } = tabs[route.name as keyof TabParamList];
        const options = descriptors[route.key]?.options;
        const label = t(`common.tabs.${labelKey}`);
        const isSelected = index === state.index;
        const tint = isSelected ? colors.primary : colors.textSecondary;

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            accessibilityRole="tab"
            accessibilityLabel={options?.tabBarAccessibilityLabel ?? label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tint={tint} />
              {options?.tabBarBadge ? (
                <View
                  testID="tab-badge"
                  style={[
                    styles.badge,
                    { backgroundColor: colors.like, borderColor: colors.surface },
                  ]}
                />
              ) : null}
            </View>
            <Text
              variant="tab"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={{ color: tint }}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: {
    position: 'absolute',
    top: -2,
    end: -4,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
  },
});
