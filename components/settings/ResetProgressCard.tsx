import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { resetProgress } from '@/models/store/progressSlice';
import { selectReadStatus } from '@/models/store/selectors';
import { formatCount } from '@/utils/formatQuantity';

export function ResetProgressCard(): ReactNode {
  const dispatch = useAppDispatch();
  const startedCount = useAppSelector((state) => state.progress.items.length);
  // A reset during a slow read would be undone when the stored progress arrives.
  const isLoading = useAppSelector((state) => selectReadStatus(state, 'progress') === 'loading');
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    dispatch(resetProgress());
    setIsConfirming(false);
  }

  return (
    <Card>
      <SplitRow>
        <View accessible style={styles.text}>
          <Text variant="rowTitle">Reading progress</Text>
          <Text variant="detail" color="textSecondary">
            {isLoading ? 'Loading…' : `${formatCount(startedCount, 'lesson')} started`}
          </Text>
        </View>
        <Button
          title="Reset"
          label="Reset progress"
          variant="dangerSecondary"
          size="pill"
          disabled={isLoading || startedCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      </SplitRow>
      {isConfirming && (
        <Dialog
          title="Reset reading progress?"
          message="Every lesson goes back to unread. Your designs and LEDs stay as they are."
          confirmTitle="Reset"
          isDestructive
          onConfirm={confirmReset}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
