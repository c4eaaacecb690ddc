import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenGuard } from './ScreenGuard';
import { Icon } from '../components/Icon';
import type { TabRoutes } from '../navigation/routes/core';
import { CreationsScreen } from '../screens/creations/CreationsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PlanningScreen } from '../screens/planning/PlanningScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { FONT } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export const HEADER_OPTIONS = { headerTitleStyle: { fontFamily: FONT.semibold, fontSize: 17 } };

const TAB_BAR_HEIGHT = 58;
const Tab = createBottomTabNavigator<TabRoutes>();

function withIcon(icon: 'home' | 'calendar' | 'color-palette' | 'settings'): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} tone={focused ? 'violet' : 'muted'} />
    ),
  };
}

export function Tabs(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ route, children }) =>
        route.name === 'Home' ? children : <ScreenGuard>{children}</ScreenGuard>
      }
      screenOptions={{
        ...HEADER_OPTIONS,
        headerTitleAlign: 'left',
        headerRightContainerStyle: { paddingRight: 6 },
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={withIcon('home')} />
      <Tab.Screen name="Planning" getComponent={() => PlanningScreen} options={withIcon('calendar')} />
      <Tab.Screen name="Creations" getComponent={() => CreationsScreen} options={withIcon('color-palette')} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} options={withIcon('settings')} />
    </Tab.Navigator>
  );
}
