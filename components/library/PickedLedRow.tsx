import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { CircuitType } from '@/constants/circuitTypes';
import type { Led } from '@/models/led/ledSchema';

interface PickedLedRowProps {
  led: Led | null;
  /** What the picker applies the pick to. */
  target: CircuitType | 'graph';
}

/** The picked LED and the button that opens the picker. */
export const PickedLedRow = memo(function PickedLedRow({ led, target }: PickedLedRowProps): ReactNode {
  const router = useRouter();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="rowTitle">{led?.name ?? 'Any LED'}</Text>
      </View>
      <Button
        title="Pick LED"
        variant="secondary"
        size="pill"
        onPress={() => router.navigate({ pathname: '/led-picker', params: { target } })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
