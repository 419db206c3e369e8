import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { Led } from '@/models/led/ledSchema';

import { LedBrowser } from './LedBrowser';

export function LibraryScreen(): ReactNode {
  const router = useRouter();
  const openDatasheet = useCallback(
    (led: Led) => {
      Keyboard.dismiss();
      router.navigate({ pathname: '/library/[ledId]', params: { ledId: led.id } });
    },
    [router],
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title="Library">
          <IconButton
            label="Add an LED"
            icon={Plus}
            color="onAccent"
            background="accent"
            onPress={() => router.navigate('/led-editor')}
            style={styles.addButton}
          />
        </TabHeader>
      }
    >
      <LedBrowser onSelectLed={openDatasheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns the circle, not its touch area, with the screen margin.
  addButton: { marginRight: -3 },
});
