import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { Glow } from '@/components/diagram/Glow';
import { RGB_CHANNELS, type RgbChannel } from '@/constants/circuitTypes';

import { GalleryFigure } from './GalleryFigure';

const SIZE = 58;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };

const MIXES: { name: string; channels: RgbChannel[] }[] = [
  { name: 'Yellow', channels: ['r', 'g'] },
  { name: 'Cyan', channels: ['g', 'b'] },
  { name: 'Magenta', channels: ['r', 'b'] },
  { name: 'White', channels: ['r', 'g', 'b'] },
];

function MixSwatch({ channels }: { channels: readonly RgbChannel[] }): ReactNode {
  const color = `#${RGB_CHANNELS.map((channel) => (channels.includes(channel) ? 'FF' : '00')).join('')}`;
  return (
    <Svg width={SIZE} height={SIZE}>
      <Glow color={color} radius={SIZE / 2} centers={[CENTER]} />
      <Circle cx={CENTER.x} cy={CENTER.y} r={SIZE / 5} fill={color} />
    </Svg>
  );
}

export function ColorMixesFigure(): ReactNode {
  return (
    <GalleryFigure
      subject="Mixes of red, green and blue light"
      minItemWidth={SIZE}
      items={MIXES.map(({ name, channels }) => ({
        title: name,
        detail: channels.join(' + ').toUpperCase(),
        drawing: <MixSwatch channels={channels} />,
      }))}
    />
  );
}
