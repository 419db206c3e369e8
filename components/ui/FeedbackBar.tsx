import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Notice } from './Notice';

interface FeedbackBarProps {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
  onDismiss: () => void;
}

/** The outcome of an edit, for a Screen's footer. It has no timeout, so Undo can be reached with a screen reader. */
export function FeedbackBar({ message, isError, onUndo, onDismiss }: FeedbackBarProps): ReactNode {
  const colors = useTheme();
  return (
    <Card style={[styles.bar, { backgroundColor: isError ? colors.dangerSurface : colors.accentSurface }]}>
      <Notice isInline tone={isError ? 'danger' : 'success'} title={message} style={styles.message} />
      {onUndo && <Button title="Undo" size="pill" onPress={onUndo} />}
      <IconButton label="Dismiss" icon={X} iconSize={18} color="textSecondary" onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: SPACING.tiny },
  message: { flex: 1, padding: SPACING.small },
});
