import type { RgbChannel } from '@/constants/circuitTypes';

export function mapChannels<Value>(getValue: (channel: RgbChannel) => Value): Record<RgbChannel, Value> {
  return { r: getValue('r'), g: getValue('g'), b: getValue('b') };
}
