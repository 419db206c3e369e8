import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';

export function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size, focused }) => (
      <Icon color={color} size={size} strokeWidth={focused ? 2.2 : 1.8} />
    ),
  };
}
