import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Board } from '@/components/ui/Board';
import { ColumnRow } from '@/components/ui/Row';
import type { SelectOption } from '@/components/ui/Select';
import { RADII } from '@/constants/theme';
import type { LedFormState } from '@/hooks/useLedForm';
import type { Led } from '@/models/led/ledSchema';

import { LedDrawing } from '../LedDrawing';
import { LedThumbnail } from '../LedThumbnail';
import { MIN_FIELD_WIDTH, SelectField } from './EditorFields';
import { COLOR_OPTIONS, SHAPE_OPTIONS } from './editorOptions';

const PREVIEW_SIZE = 116;

/** Gives each of `options` a thumbnail of `led` with that value in `field`. */
function addThumbnails<Field extends 'colour' | 'packageFamily'>(
  options: readonly SelectOption<Led[Field]>[],
  led: Led,
  field: Field,
): SelectOption<Led[Field]>[] {
  return options.map((option) => ({
    ...option,
    leading: <LedThumbnail led={{ ...led, [field]: option.value }} />,
  }));
}

/** The colour and shape, beside a drawing of the result. */
export function AppearanceFields({ form }: { form: LedFormState }): ReactNode {
  const { options, previewLed, setOptions } = form;
  return (
    <ColumnRow minColumnWidth={MIN_FIELD_WIDTH}>
      <View style={styles.fields}>
        <SelectField
          label="Shape"
          options={addThumbnails(SHAPE_OPTIONS, previewLed, 'packageFamily')}
          value={options.packageFamily}
          onChange={(packageFamily) => setOptions({ packageFamily })}
        />
        {!options.isRgb && (
          <SelectField
            label="Colour"
            options={addThumbnails(COLOR_OPTIONS, previewLed, 'colour')}
            value={options.colour}
            onChange={(colour) => setOptions({ colour })}
          />
        )}
      </View>
      <Board aria-hidden style={styles.preview}>
        <View>
          <LedDrawing led={previewLed} size={PREVIEW_SIZE} />
        </View>
      </Board>
    </ColumnRow>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 10 },
  preview: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.input },
});
