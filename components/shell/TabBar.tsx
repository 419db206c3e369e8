import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AdBanner } from '@/components/ads/AdBanner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const ICON_SIZE = 23;
// The tab role has no accessibility trait on iOS.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The ad slot and the bottom tabs. Both hide, without unmounting, while the keyboard is open. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useTheme();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <View style={isKeyboardVisible && styles.hidden}>
      <AdBanner />
      <View
        style={[
          styles.bar,
          { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
        ]}
      >
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
            const isSelected = index === state.index;
            const color = isSelected ? 'accent' : 'textSecondary';

            function selectTab(): void {
              // The selected tab's stack handles this event by returning to its root screen.
              const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
            }

            return (
              <Touchable
                key={route.key}
                role={TAB_ROLE}
                label={title}
                aria-selected={isSelected}
                onPress={selectTab}
                style={styles.tab}
              >
                {tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
                <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.25}>
                  {title}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZES.maxContentWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
});
