import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { Button } from './Button';
import { Card } from './Card';
import { ModalFrame } from './ModalFrame';
import { ColumnRow } from './Row';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Focus a field here: Android does not open the keyboard for `autoFocus` inside a Modal. */
  onShow?: () => void;
  children?: ReactNode;
}

/** Visible while mounted. The content scrolls, so the buttons stay above the keyboard. */
export function Dialog(props: DialogProps): ReactNode {
  const { title, message, confirmTitle, cancelTitle = 'Cancel', isDestructive, isConfirmDisabled } = props;
  return (
    <ModalFrame alignment="center" onClose={props.onCancel} onShow={props.onShow}>
      <Card style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="input">
            {title}
          </Text>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
          {props.children}
        </ScrollView>
        <ColumnRow minColumnWidth={100}>
          <Button title={cancelTitle} variant="neutral" onPress={props.onCancel} />
          <Button
            testID="dialog-confirm-button"
            title={confirmTitle}
            variant={isDestructive ? 'danger' : 'primary'}
            disabled={isConfirmDisabled}
            onPress={props.onConfirm}
          />
        </ColumnRow>
      </Card>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    flexShrink: 1,
    width: '92%',
    maxWidth: 400,
    marginBottom: SPACING.gap,
    padding: 18,
    gap: SPACING.screen,
    borderRadius: RADII.sheet,
  },
  scroll: { flexGrow: 0 },
  content: { gap: 10 },
});
