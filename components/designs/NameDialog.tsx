import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { parseName } from '@/utils/parseName';

export interface NameAction {
  title: string;
  isDisabled?: boolean;
  onSubmit: (name: string) => void;
}

interface NameDialogProps {
  title: string;
  initialName: string;
  primaryAction: NameAction;
  secondaryAction?: NameAction;
  onCancel: () => void;
  /** Notices above the field. */
  children?: ReactNode;
}

/** Asks for a design's name. It submits at most once, so a double tap has the effect of one. */
export function NameDialog({
  title,
  initialName,
  primaryAction,
  secondaryAction,
  onCancel,
  children,
}: NameDialogProps): ReactNode {
  const inputRef = useRef<Pick<TextInput, 'focus'>>(null);
  const isSubmitted = useRef(false);
  const [text, setText] = useState(initialName);
  const [wasSubmitAttempted, setWasSubmitAttempted] = useState(false);
  const parsedName = parseName(text);
  // An empty field is normal while the suggestion is being replaced.
  const isErrorVisible = wasSubmitAttempted || text.trim() !== '';

  function submitName(action: NameAction): void {
    setWasSubmitAttempted(true);
    if (!parsedName.isValid || action.isDisabled || isSubmitted.current) return;
    isSubmitted.current = true;
    action.onSubmit(parsedName.value);
  }

  return (
    <Dialog
      title={title}
      confirmTitle={primaryAction.title}
      isConfirmDisabled={primaryAction.isDisabled}
      onConfirm={() => submitName(primaryAction)}
      onCancel={onCancel}
      onShow={() => inputRef.current?.focus()}
    >
      {children}
      <TextField
        ref={inputRef}
        testID="design-name-input"
        label="Name"
        value={text}
        onChangeText={setText}
        error={!parsedName.isValid && isErrorVisible ? parsedName.message : null}
        selectTextOnFocus
        returnKeyType="done"
        // With two actions, Return must not choose the one that overwrites a design.
        onSubmitEditing={secondaryAction ? undefined : () => submitName(primaryAction)}
      />
      {secondaryAction && (
        <Button
          title={secondaryAction.title}
          variant="secondary"
          disabled={secondaryAction.isDisabled}
          onPress={() => submitName(secondaryAction)}
        />
      )}
    </Dialog>
  );
}
