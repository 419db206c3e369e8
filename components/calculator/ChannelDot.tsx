import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RgbChannel } from '@/constants/circuitTypes';
import { CHANNEL_COLORS } from '@/models/led/ledLight';

export function ChannelDot({ channel }: { channel: RgbChannel }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: CHANNEL_COLORS[channel] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: 6 },
});
