import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ResistanceField } from '@/components/resistor/ResistanceField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import { listNewValues } from '@/models/inventory/listNewValues';
import { parseResistanceList } from '@/models/inventory/parseResistanceList';

interface AddValuesCardProps {
  inventoryOhms: readonly number[];
  onAdd: (valuesOhms: readonly number[]) => void;
}

/** Adds typed values. After an error the text and the keyboard stay, ready for a correction. */
export function AddValuesCard({ inventoryOhms, onAdd }: AddValuesCardProps): ReactNode {
  const [{ text, error }, setField] = useState<{ text: string; error?: string }>({ text: '' });

  function submitValues(): void {
    const parsed = parseResistanceList(text);
    if (!parsed.isValid) return setField({ text, error: parsed.message });
    const newValues = listNewValues(inventoryOhms, parsed.value);
    if (!newValues.isValid) return setField({ text, error: newValues.message });

    onAdd(parsed.value);
    setField({ text: '' });
    Keyboard.dismiss();
  }

  return (
    <Card>
      <ResistanceField
        testID="inventory-values-input"
        label="Type one value or several"
        placeholder="100, 180, 4k7"
        selectTextOnFocus={false}
        submitBehavior={text.trim() === '' ? 'blurAndSubmit' : 'submit'}
        value={text}
        error={error}
        onChangeText={(nextText) => setField({ text: nextText })}
        onSubmitEditing={text.trim() === '' ? undefined : submitValues}
        trailing={<Button title="Add" size="pill" onPress={submitValues} style={styles.addButton} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { marginRight: SPACING.tiny },
});
