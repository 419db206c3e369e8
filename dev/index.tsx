import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { ServicesContext } from '@/hooks/useServices';

import { createDevServices } from './standIns/createDevServices';

const services = createDevServices({
  adName: process.env.EXPO_PUBLIC_AD_STAND_IN,
  storageName: process.env.EXPO_PUBLIC_STORAGE_STAND_IN,
});

// A browser has no on-screen keyboard to report. This shows the keyboard toolbar there.
if (process.env.EXPO_PUBLIC_KEYBOARD_STAND_IN === 'open') KeyboardController.isVisible = () => true;

const routes = require.context('../app');

function DevApp(): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

registerRootComponent(DevApp);
