import { PORT } from '@/dev/browserConfig';

/** Exports of the dev entry, for states that the production services never produce in a browser. */
export const DEV_EXPORTS = {
  slowStorageWithAd: {
    directory: 'build/web-slow-storage',
    port: PORT + 1,
    env: { EXPO_PUBLIC_AD_STAND_IN: 'house', EXPO_PUBLIC_STORAGE_STAND_IN: 'slow' },
  },
  openKeyboard: {
    directory: 'build/web-open-keyboard',
    port: PORT + 2,
    env: { EXPO_PUBLIC_KEYBOARD_STAND_IN: 'open' },
  },
};
