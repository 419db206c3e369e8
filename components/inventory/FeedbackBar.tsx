import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { RADII, SPACING } from '@/constants/theme';
import type { InventoryFeedback } from '@/hooks/useInventoryEditor';
import { useTheme } from '@/hooks/useTheme';

interface FeedbackBarProps {
  feedback: InventoryFeedback;
  onUndo: () => void;
  onDismiss: () => void;
}

/** The outcome of the latest edit. It has no timeout, so Undo is available until the next edit. */
export function FeedbackBar({ feedback, onUndo, onDismiss }: FeedbackBarProps): ReactNode {
  const colors = useTheme();
  const { message, isError, edit } = feedback;
  return (
    <View style={[styles.bar, { backgroundColor: isError ? colors.dangerSurface : colors.accentSurface }]}>
      <View style={styles.message}>
        <Notice isInline tone={isError ? 'danger' : 'success'} message={message} />
      </View>
      {edit && <Button title="Undo" variant="link" size="pill" onPress={onUndo} />}
      <IconButton label="Dismiss" icon={X} iconSize={18} color="textSecondary" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.button },
  message: { flex: 1, padding: SPACING.gap },
});
