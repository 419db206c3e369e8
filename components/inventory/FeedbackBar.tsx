import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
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
    <Card style={[styles.bar, { backgroundColor: isError ? colors.dangerSurface : colors.accentSurface }]}>
      <Notice isInline tone={isError ? 'danger' : 'success'} title={message} style={styles.message} />
      {edit && <Button title="Undo" size="pill" onPress={onUndo} />}
      <IconButton label="Dismiss" icon={X} iconSize={18} color="textSecondary" onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: SPACING.tiny },
  message: { flex: 1, padding: SPACING.small },
});
