import { RGB_CHANNEL_NAMES } from '@/constants/circuitTypes';

import type { BranchInputs } from './calculateBranch';

/** Distinguishes the branches of one circuit: `Red`, `Strings of 5` or `String of 4`. */
export function getBranchName({ channel, stringCount, seriesCount }: BranchInputs): string {
  if (channel) return RGB_CHANNEL_NAMES[channel];
  return `${stringCount === 1 ? 'String' : 'Strings'} of ${seriesCount}`;
}
