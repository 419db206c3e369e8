import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { formatCount } from '@/utils/formatQuantity';

interface UndoBarProps {
  deletedCount: number;
  onUndo: () => void;
  onDismiss: () => void;
}

export function UndoBar({ deletedCount, onUndo, onDismiss }: UndoBarProps): ReactNode {
  const colors = useTheme();
  const message = `${formatCount(deletedCount, 'design')} deleted`;
  useAnnouncement(message);
  return (
    <Card style={[styles.bar, { backgroundColor: colors.accentSurface }]}>
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
      <Button title="Undo" size="pill" onPress={onUndo} />
      <IconButton label="Dismiss" icon={X} iconSize={18} color="textSecondary" onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.tiny,
    paddingRight: SPACING.tiny,
  },
  message: { flex: 1 },
});
