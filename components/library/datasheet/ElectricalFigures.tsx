import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChannelDot } from '@/components/calculator/ChannelDot';
import { CardSection } from '@/components/ui/Card';
import { ColumnRow } from '@/components/ui/Row';
import { COMPACT_STAT_WIDTH, StatGrid } from '@/components/ui/StatGrid';
import { Text } from '@/components/ui/Text';
import { RGB_CHANNEL_NAMES, RGB_CHANNELS, type RgbChannel } from '@/constants/circuitTypes';
import { describeAssumptions, describeFigureScope, listElectricalRows } from '@/models/led/datasheetFigures';
import { formatVolts } from '@/models/led/describeLed';
import { getLedDie } from '@/models/led/ledDie';
import type { Led } from '@/models/led/ledSchema';
import { formatEnteredQuantity, formatRange } from '@/utils/formatQuantity';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

function ChannelFigures({ led, channel }: { led: Led; channel: RgbChannel }): ReactNode {
  const { typicalVolts, typicalAmps, minVolts, maxVolts } = getLedDie(led, channel);
  return (
    <View accessible testID={`channel-figures-${channel}`}>
      <View style={styles.channelName}>
        <ChannelDot channel={channel} />
        <Text variant="caption" color="textSecondary">
          {RGB_CHANNEL_NAMES[channel]}
        </Text>
      </View>
      <Text variant="rowTitle">{formatVolts(typicalVolts)}</Text>
      <Text variant="caption" color="textSecondary">
        {formatRange(minVolts, maxVolts, 'V')}
      </Text>
      <Text variant="rowTitle">{formatEnteredQuantity(typicalAmps, 'A')}</Text>
    </View>
  );
}

/** The voltages and currents of `led`, for a flush Card. */
export function ElectricalFigures({ led }: { led: Led }): ReactNode {
  const assumptions = describeAssumptions(led);
  return (
    <CardSection testID="electrical-figures">
      <Text role="heading" variant="rowTitle">
        {describeFigureScope(led)}
      </Text>
      {led.isRgb && (
        <ColumnRow minColumnWidth={COMPACT_STAT_WIDTH}>
          {RGB_CHANNELS.map((channel) => (
            <ChannelFigures key={channel} led={led} channel={channel} />
          ))}
        </ColumnRow>
      )}
      {listElectricalRows(led).map((figures, index) => (
        <StatGrid isCompact key={index} stats={figures} />
      ))}
      {assumptions !== null && (
        <Text variant="caption" color="textSecondary">
          {protectUnitSpaces(assumptions)}
        </Text>
      )}
    </CardSection>
  );
}

const styles = StyleSheet.create({
  channelName: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
