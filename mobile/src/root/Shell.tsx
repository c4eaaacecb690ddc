import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Preferences } from '../store/preferences';
import { paperTheme } from '../theme/libraryThemes';
import { DARK, LIGHT } from '../theme/palette';
import { PaletteContext } from '../theme/usePalette';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** What every screen needs under it: fonts, the theme, safe areas and gestures. */
export function Shell({ theme, children }: { theme: Preferences['theme']; children: ReactNode }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const scheme = useColorScheme();
  const palette = (theme === 'system' ? scheme : theme) === 'dark' ? DARK : LIGHT;
  const paper = useMemo(() => paperTheme(palette), [palette]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteContext value={palette}>
          <ThemeProvider theme={paper}>
            <StatusBar style={palette.dark ? 'light' : 'dark'} />
            {fontsLoaded || fontError ? children : null}
          </ThemeProvider>
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Drawn with the first thing worth seeing. */
export function EndOfSplash(): ReactNode {
  useEffect(() => {
    hide();
  }, []);
  return null;
}
