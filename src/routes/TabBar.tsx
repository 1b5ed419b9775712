import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  CountBadge,
  type Icon,
  labeledColumnStyles,
  Touchable,
} from '../components/common';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { colors } from '../styles/theme';

export function createTabOptions(
  title: string,
  TabIcon: Icon,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarBadge: badgeCount,
    tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
  };
}

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** Unlike the library's bar, this one grows with its labels, which Ethiopic text and large fonts need. */
function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const isKeyboardOpen = useIsKeyboardOpen();
  if (isKeyboardOpen) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const handlePress = (): void => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!event.defaultPrevented) {
            navigation.navigate(route.name);
          }
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 24 })}
            <AppText
              preset="caption"
              weight="SemiBold"
              color={color}
              align="center"
              style={labeledColumnStyles.label}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {title}
            </AppText>
            <CountBadge count={Number(tabBarBadge)} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    ...labeledColumnStyles.column,
    alignItems: 'center',
    gap: 2,
    paddingTop: 9,
    paddingBottom: 7,
  },
  badge: { top: 3, left: '54%' },
});
