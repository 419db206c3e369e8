import { CHART_COLORS } from '@/constants/chart';
import { RGB_CHANNEL_NAMES, RGB_CHANNELS } from '@/constants/circuitTypes';
import type { ESeries } from '@/constants/eSeries';
import { calculateBranch, type Branch } from '@/models/circuit/calculateBranch';
import { getLedDie, type LedDie } from '@/models/led/ledDie';
import { CHANNEL_COLORS, getLedLight } from '@/models/led/ledLight';
import type { Led } from '@/models/led/ledSchema';
import { formatEnteredQuantity } from '@/utils/formatQuantity';

import type { ChartAxis, ChartGuide, ChartSeries } from './chartTypes';

const CURRENT_AXIS_FACTOR = 1.5;

/** A single-colour LED, or one channel of an RGB part. */
export interface Emitter {
  name: string;
  color: string;
  isChannel: boolean;
  die: LedDie;
}

export function listEmitters(led: Led): Emitter[] {
  if (!led.isRgb) {
    return [{ name: led.name, color: getLedLight(led).color, isChannel: false, die: getLedDie(led) }];
  }
  return RGB_CHANNELS.map((channel) => ({
    name: RGB_CHANNEL_NAMES[channel],
    color: CHANNEL_COLORS[channel],
    isChannel: true,
    die: getLedDie(led, channel),
  }));
}

export function findLowestForwardVolts(emitters: readonly Emitter[]): number {
  return Math.min(...emitters.map(({ die }) => die.typicalVolts));
}

/** Solves one emitter and its resistor at ifTyp, as the calculators do. */
export function calculateEmitterBranch({ die }: Emitter, supplyVolts: number, eSeries: ESeries): Branch {
  return calculateBranch({
    supplyVolts,
    forwardVolts: die.typicalVolts,
    targetCurrentAmps: die.typicalAmps,
    seriesCount: 1,
    stringCount: 1,
    eSeries,
  });
}

/** Counts the emitters before `emitter` whose dies have the same `properties`, and so the same line. */
export function countEarlierOverlaps(
  emitters: readonly Emitter[],
  emitter: Emitter,
  properties: readonly (keyof LedDie)[],
): number {
  return emitters
    .slice(0, emitters.indexOf(emitter))
    .filter(({ die }) => properties.every((property) => die[property] === emitter.die[property])).length;
}

/** Names and colours one of an emitter's two lines. On an RGB part, both take the channel's name and colour. */
export function createSeriesStyle(
  { name, color, isChannel }: Emitter,
  quantityName: string,
  { isDashed }: { isDashed: boolean },
): Pick<ChartSeries, 'name' | 'columnName' | 'color' | 'isDashed'> {
  if (isChannel) return { name, columnName: quantityName, color, isDashed };
  return { name: quantityName, color: isDashed ? CHART_COLORS.companionLine : color, isDashed };
}

/** Ends at 1.5 times the highest ifMax. Where ifMax is unknown, ifTyp stands in. */
export function createCurrentAxis(emitters: readonly Emitter[]): ChartAxis {
  const highestAmps = Math.max(...emitters.map(({ die }) => die.maxAmps ?? die.typicalAmps));
  return {
    quantityName: 'Current',
    unit: 'A',
    defaultRange: { min: 0, max: CURRENT_AXIS_FACTOR * highestAmps },
  };
}

/** Returns the guide for ifMax, or none when it is unknown or differs between `emitters`. */
export function listMaxCurrentGuides(emitters: readonly Emitter[], axis: 'x' | 'y'): ChartGuide[] {
  const maxAmps = emitters[0]?.die.maxAmps ?? null;
  if (maxAmps === null || emitters.some(({ die }) => die.maxAmps !== maxAmps)) return [];
  return [{ kind: 'maximum', axis, value: maxAmps, label: `Max ${formatEnteredQuantity(maxAmps, 'A')}` }];
}
