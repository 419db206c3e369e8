import { useRouter } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { StorageNotice } from '@/components/storage/StorageNotice';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { MAX_CUSTOM_LED_COUNT } from '@/constants/inputLimits';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useLedForm } from '@/hooks/useLedForm';
import { useAppSelector } from '@/hooks/useStore';
import { canStoreCustomLed, isCustomLed } from '@/models/led/customLed';
import { LED_FIELD_ORDER } from '@/models/led/ledFormFields';
import type { Led } from '@/models/led/ledSchema';
import { isWritable } from '@/models/persistence/storageStatus';
import { selectReadStatus } from '@/models/store/selectors';

import { DeleteLedButton } from '../DeleteLedButton';
import type { EditorProps, FocusableInput } from './EditorFields';
import { EditorRefusal } from './EditorRefusal';
import { LedFormSections } from './LedFormSections';

interface LedEditorProps {
  sourceLed: Led | null;
  isDeleted: boolean;
}

function getTitle(sourceLed: Led | null): string {
  if (sourceLed === null) return 'New LED';
  return isCustomLed(sourceLed) ? 'Edit LED' : 'Copy to My LEDs';
}

export function LedEditor({ sourceLed, isDeleted }: LedEditorProps): ReactNode {
  const router = useRouter();
  const form = useLedForm(sourceLed);
  const { previewLed, hasUnsavedChanges, isSaved } = form;
  const inputsByField = useRef(new Map<string, FocusableInput | null>());
  const hasCapacity = useAppSelector((state) => canStoreCustomLed(state.customLeds.items, previewLed.id));
  const canWrite = useAppSelector((state) => isWritable(selectReadStatus(state, 'customLeds')));

  function closeEditor(): void {
    router.back();
    const isCopy = sourceLed !== null && !isCustomLed(sourceLed);
    if (isSaved && isCopy)
      router.push({ pathname: '/library/[ledId]', params: { ledId: previewLed.id } }, { withAnchor: true });
  }
  const exit = useEditorExit({ hasUnsavedChanges, isSaved, isDeleted }, closeEditor);

  function saveOrFocusError(): void {
    const errors = form.submitForm();
    const invalidField = LED_FIELD_ORDER.find((field) => field in errors);
    if (invalidField) inputsByField.current.get(invalidField)?.focus();
    else Keyboard.dismiss();
  }

  const registerInput: EditorProps['registerInput'] = (field, input) => {
    inputsByField.current.set(field, input);
  };

  if (!hasCapacity) {
    return (
      <EditorRefusal
        title="My LEDs is full"
        message={`It holds up to ${MAX_CUSTOM_LED_COUNT} LEDs. Delete one to make room for another.`}
      />
    );
  }
  return (
    <Screen
      hasBottomInset
      hasKeyboardToolbar
      toolbarSummary={{ text: Object.values(form.errors)[0] ?? '', isError: true }}
      header={
        <StackHeader title={getTitle(sourceLed)} isModal>
          <Button
            testID="save-led-button"
            title="Save"
            size="pill"
            disabled={!canWrite || exit.isClosing}
            onPress={saveOrFocusError}
          />
        </StackHeader>
      }
      footer={(!canWrite || form.hasWriteFailed) && <StorageNotice storageKey="customLeds" />}
    >
      <LedFormSections form={form} registerInput={registerInput} />
      {sourceLed && isCustomLed(sourceLed) && <DeleteLedButton led={sourceLed} />}
      {exit.isConfirmingDiscard && (
        <Dialog
          title="Discard your changes?"
          message="What you entered here has not been saved."
          cancelTitle="Keep editing"
          confirmTitle="Discard"
          isDestructive
          onConfirm={exit.confirmDiscard}
          onCancel={exit.cancelDiscard}
        />
      )}
    </Screen>
  );
}
