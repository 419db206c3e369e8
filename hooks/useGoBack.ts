import { useNavigation, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a stable function that closes the screen, or opens the hub when there is no screen to return to. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  return useCallback(() => {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [navigation, router]);
}
