import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';

import type { BandColor } from '@/constants/bandColors';
import type { BandCount } from '@/models/resistor/colorCode';
import { decodeColorBands, type BandReading } from '@/models/resistor/decodeColorBands';

const EXAMPLE_COLORS: Record<BandCount, BandColor[]> = {
  4: ['yellow', 'violet', 'red', 'gold'],
  5: ['brown', 'black', 'black', 'red', 'brown'],
};

export interface BandEditor {
  bandCount: BandCount;
  reading: BandReading;
  selectedIndex: number;
  selectBandCount: (bandCount: BandCount) => void;
  selectBand: (bandIndex: number) => void;
  /** Sets the colour of the selected band and selects the next band. */
  selectColor: (color: BandColor) => void;
  /** Requires that the reverse reading is valid. */
  reverseBands: () => void;
}

/** The state of the band decoder. The 4-band and the 5-band resistor each keep their own colours. */
export function useBandEditor(): BandEditor {
  const [colorsByBandCount, setColorsByBandCount] = useState(EXAMPLE_COLORS);
  const [bandCount, setBandCount] = useState<BandCount>(4);
  const [selectedIndex, setSelectedIndex] = useState(0);

  const colors = colorsByBandCount[bandCount];
  const reading = decodeColorBands(colors);
  if (reading === null)
    throw new RangeError(`colors must be a valid colour code; received ${colors.join(', ')}`);

  return {
    bandCount,
    reading,
    selectedIndex,
    selectBand: setSelectedIndex,
    selectBandCount(nextBandCount) {
      setBandCount(nextBandCount);
      setSelectedIndex(0);
    },
    selectColor(nextColor) {
      void selectionAsync();
      const nextColors = colors.map((color, index) => (index === selectedIndex ? nextColor : color));
      setColorsByBandCount({ ...colorsByBandCount, [bandCount]: nextColors });
      setSelectedIndex(Math.min(selectedIndex + 1, bandCount - 1));
    },
    reverseBands() {
      setColorsByBandCount({ ...colorsByBandCount, [bandCount]: [...colors].reverse() });
    },
  };
}
