import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { SplitRow } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';

import { AppearanceFields } from './AppearanceFields';
import { LimitedTextField, NumberFieldRow, SelectField, type EditorProps } from './EditorFields';
import { CATEGORY_OPTIONS, COMMON_PIN_OPTIONS, TYPE_OPTIONS } from './editorOptions';

function OptionalSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card>
      <SplitRow>
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          Optional
        </Text>
      </SplitRow>
      {children}
    </Card>
  );
}

/** The required fields, then the optional ones. The inputs follow LED_FIELD_ORDER. */
export function LedFormSections(editor: EditorProps): ReactNode {
  const { options, setOptions } = editor.form;
  return (
    <>
      <Card>
        <LimitedTextField {...editor} field="name" placeholder="Such as Torch LED" />
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={options.isRgb}
          onChange={(isRgb) => setOptions({ isRgb })}
        />
        <NumberFieldRow {...editor} fields={['vfTyp', 'ifTypMa']} />
        <NumberFieldRow {...editor} fields={['greenVolts', 'greenCurrentMa']} />
        <NumberFieldRow {...editor} fields={['blueVolts', 'blueCurrentMa']} />
      </Card>

      <OptionalSection title={options.isRgb ? 'Limits per colour' : 'Limits'}>
        <NumberFieldRow {...editor} fields={['vfMin', 'vfMax']} />
        <NumberFieldRow {...editor} fields={['ifMaxMa', 'ifPeakMa']} />
        <NumberFieldRow {...editor} fields={['pdMaxMw', 'ideality']} />
      </OptionalSection>

      <OptionalSection title="Look and light">
        <AppearanceFields form={editor.form} />
        <NumberFieldRow {...editor} fields={['wavelengthNm', 'colourTemperatureK']} />
        <NumberFieldRow {...editor} fields={['viewingAngleDeg']} />
        <LimitedTextField {...editor} field="intensity" placeholder="Such as 2000 mcd or 110 lm" />
      </OptionalSection>

      <OptionalSection title="Package and notes">
        <LimitedTextField {...editor} field="package" placeholder="Such as 5 mm or 0805" />
        <SelectField
          label="Category"
          options={CATEGORY_OPTIONS}
          value={options.category}
          onChange={(category) => setOptions({ category })}
        />
        <SegmentedControl
          label="Common pin"
          options={COMMON_PIN_OPTIONS}
          value={options.commonPin}
          onChange={(commonPin) => setOptions({ commonPin })}
        />
        <LimitedTextField {...editor} field="polarity" placeholder="How to tell + from −" multiline />
        <LimitedTextField
          {...editor}
          field="notes"
          placeholder="Where it came from, or what it is for"
          multiline
        />
      </OptionalSection>
    </>
  );
}
