import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { enableScreens } from 'react-native-screens';

import { ScreenGuard } from './ScreenGuard';
import { SCREENS } from './screens';
import { SnackbarProvider } from './SnackbarProvider';
import { HEADER_OPTIONS, Tabs } from './Tabs';
import { AccessProvider } from '../screens/account/AccessProvider';
import { ReadAhead } from '../screens/planning/ReadAhead';
import { ExportProvider } from '../screens/sharing/ExportProvider';
import { SyncRunner } from '../screens/sync/SyncRunner';
import { navigationTheme } from '../theme/libraryThemes';
import { usePalette } from '../theme/usePalette';

enableScreens();

const Stack = createNativeStackNavigator();

const NAVIGATOR = (
  <Stack.Navigator screenOptions={{ ...HEADER_OPTIONS, headerBackButtonDisplayMode: 'minimal' }}>
    <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: 'Home' }} />
    {Object.entries(SCREENS).map(([name, { screen, opensAtOnce, ...options }]) => (
      <Stack.Screen
        key={name}
        name={name}
        getComponent={screen as () => ComponentType}
        options={options}
        layout={({ route, children }) => (
          <ScreenGuard atOnce={opensAtOnce?.(route.params as never)}>{children}</ScreenGuard>
        )}
      />
    ))}
  </Stack.Navigator>
);

/** The app once an account is open. There are two hosts for sheets, so that the Paywall can cover any other. */
export function AccountApp(): ReactNode {
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <SnackbarProvider>
        <Portal.Host>
          <AccessProvider>
            <ExportProvider>
              <Portal.Host>{NAVIGATOR}</Portal.Host>
            </ExportProvider>
            <SyncRunner />
            <ReadAhead />
          </AccessProvider>
        </Portal.Host>
      </SnackbarProvider>
    </NavigationContainer>
  );
}
