import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { SupplyPreset } from '@/constants/supplyPresets';

interface SupplyPresetNoteProps {
  preset: SupplyPreset;
  limitedCurrentText: string | null;
}

/** Names the chosen preset, says why it has its voltage, and whether it lowered the current. */
export function SupplyPresetNote({ preset, limitedCurrentText }: SupplyPresetNoteProps): ReactNode {
  const limitNote =
    limitedCurrentText === null ? '' : ` The LED current is set to ${limitedCurrentText} mA to suit.`;
  return <Notice isInline tone="info" title={preset.name} message={preset.explanation + limitNote} />;
}
