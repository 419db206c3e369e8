import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnRow } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { RGB_CHANNEL_NAMES, RGB_CHANNELS, type RgbConfig } from '@/constants/circuitTypes';
import { SPACING } from '@/constants/theme';
import { useFormActions } from '@/hooks/useFormActions';
import { getDieFields } from '@/models/calculator/fields';

import { ChannelDot } from './ChannelDot';
import { FieldErrors } from './FieldErrors';
import { bindField, FormField, type FieldGroupProps } from './FormField';

const CONFIG_OPTIONS: { value: RgbConfig; title: string }[] = [
  { value: 'commonCathode', title: 'Cathode' },
  { value: 'commonAnode', title: 'Anode' },
];

const MIN_COLUMN_WIDTH = 76;
const COLUMN_SPANS = [1, 2];

export function RgbFields(props: FieldGroupProps): ReactNode {
  const { setOptions } = useFormActions('rgb');
  return (
    <>
      <ColumnRow minColumnWidth={MIN_COLUMN_WIDTH} spans={COLUMN_SPANS}>
        <FormField label="Supply voltage" {...bindField(props, 'supplyVolts')} />
        <SegmentedControl
          label="Common pin"
          options={CONFIG_OPTIONS}
          value={props.form.rgbConfig}
          onChange={(rgbConfig) => setOptions({ rgbConfig })}
        />
      </ColumnRow>
      <FieldErrors {...props} fields={['supplyVolts']} />

      {RGB_CHANNELS.map((channel) => {
        const name = RGB_CHANNEL_NAMES[channel];
        const { voltsField, currentField } = getDieFields(channel);
        return (
          <Fragment key={channel}>
            <ColumnRow minColumnWidth={MIN_COLUMN_WIDTH} spans={COLUMN_SPANS}>
              <View style={styles.channelName}>
                <ChannelDot channel={channel} />
                <Text variant="bodyStrong">{name}</Text>
              </View>
              <ColumnRow minColumnWidth={60}>
                <FormField label={`${name} voltage`} isLabelHidden {...bindField(props, voltsField)} />
                <FormField label={`${name} current`} isLabelHidden {...bindField(props, currentField)} />
              </ColumnRow>
            </ColumnRow>
            <FieldErrors {...props} fields={[voltsField, currentField]} />
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  channelName: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
