import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { createAppStore } from '@/models/store/createAppStore';

/** Provides the store, gestures and keyboard handling. The splash screen waits for the fonts, never for storage. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const colors = useTheme();
  const { storage } = useServices();
  const [store] = useState(() => createAppStore(storage));
  const [areFontsLoaded, fontError] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_500Medium,
    IBMPlexSans_600SemiBold,
  });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <StoreProvider store={store}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <StatusBar style="auto" />
          {children}
        </KeyboardProvider>
      </GestureHandlerRootView>
    </StoreProvider>
  );
}
