import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useState } from 'react';

import { isCustomLed } from '@/models/led/customLed';
import { createLedForm, type LedForm } from '@/models/led/ledForm';
import type { LedFieldName } from '@/models/led/ledFormFields';
import type { CustomLed, Led } from '@/models/led/ledSchema';
import { parseLedForm, type LedFormErrors, type LedIdentity } from '@/models/led/parseLedForm';
import { upsertCustomLed } from '@/models/store/customLedsSlice';
import { saveStoredState } from '@/models/store/saveStoredState';

import { useAppDispatch, useAppSelector } from './useStore';

export interface LedFormState extends LedForm {
  /** The LED that the valid fields describe. */
  previewLed: CustomLed;
  /** The errors of the fields that the user has finished, or of all fields after an attempt to save. */
  errors: LedFormErrors;
  hasUnsavedChanges: boolean;
  /** True once the write of the current form, or a later Retry, has succeeded. */
  isSaved: boolean;
  hasWriteFailed: boolean;
  setText: (field: LedFieldName, text: string) => void;
  setOptions: (options: Partial<LedForm['options']>) => void;
  finishField: (field: LedFieldName) => void;
  /** Saves a valid form. Returns the errors that prevented it. */
  submitForm: () => LedFormErrors;
}

function getIdentity(sourceLed: Led | null): LedIdentity {
  if (sourceLed && isCustomLed(sourceLed)) return sourceLed;
  return { id: randomUUID(), createdAt: new Date().toISOString() };
}

/** Edits a custom `sourceLed`, copies a catalog one, or starts a new LED from null. */
export function useLedForm(sourceLed: Led | null): LedFormState {
  const dispatch = useAppDispatch();
  const [identity] = useState(() => getIdentity(sourceLed));
  const [initialForm] = useState(() => createLedForm(sourceLed));
  const [form, setForm] = useState(initialForm);
  const [submittedForm, setSubmittedForm] = useState<LedForm | null>(null);
  const [finishedFields, setFinishedFields] = useState<LedFieldName[]>([]);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const isWritten = useAppSelector((state) => state.storageStatus.customLeds.write === 'saved');
  const { led, errors } = parseLedForm(form, identity);

  async function saveLed(): Promise<void> {
    dispatch(upsertCustomLed({ ...led, updatedAt: new Date().toISOString() }));
    const isStored = await dispatch(saveStoredState('customLeds'));
    void notificationAsync(isStored ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
    setSubmittedForm(form);
  }

  return {
    ...form,
    previewLed: led,
    errors: hasAttemptedSave ? errors : pick(errors, finishedFields),
    hasUnsavedChanges: !isEqual(form, submittedForm ?? initialForm),
    isSaved: form === submittedForm && isWritten,
    hasWriteFailed: !isWritten,
    setText: (field, text) =>
      setForm((current) => ({ ...current, texts: { ...current.texts, [field]: text } })),
    setOptions: (options) =>
      setForm((current) => ({ ...current, options: { ...current.options, ...options } })),
    finishField: (field) => {
      if (form.texts[field] !== '') setFinishedFields([...finishedFields, field]);
    },
    submitForm: () => {
      setHasAttemptedSave(true);
      if (Object.keys(errors).length === 0) void saveLed();
      return errors;
    },
  };
}
