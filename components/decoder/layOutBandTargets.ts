import { listBandBounds } from '@/components/resistor/ResistorShape';

import { measureBoardResistor } from './BoardResistor';

const LEADER_HEIGHT = 16;
export const LABEL_ROW_PADDING = 8;
const OUTLINE_MARGIN = 4;

interface BandTarget {
  /** The rectangle drawn around the band while it is selected. */
  outline: { x: number; y: number; width: number; height: number };
  /** The SVG path from the band to the centre of its label. */
  leaderPath: string;
  /** Reaches halfway to each neighbouring band, or to the edge of the board. */
  touchArea: { left: number; width: number };
}

/** Lays out the overlay of a BoardResistor above a row of `bandCount` equal labels. */
export function layOutBandTargets(
  bandCount: number,
  boardWidth: number,
): { height: number; targets: BandTarget[] } {
  const resistor = measureBoardResistor(boardWidth);
  const height = resistor.height + LEADER_HEIGHT;
  const labelWidth = (boardWidth - 2 * LABEL_ROW_PADDING) / bandCount;
  const bands = listBandBounds(bandCount, resistor.length).map((band) => ({
    centerX: boardWidth / 2 + band.offsetX,
    width: band.width + 2 * OUTLINE_MARGIN,
    height: band.height + 2 * OUTLINE_MARGIN,
  }));

  const targets = bands.map(({ centerX, ...size }, index) => {
    const top = (resistor.height - size.height) / 2;
    const bottom = top + size.height;
    const labelX = LABEL_ROW_PADDING + (index + 0.5) * labelWidth;
    const controlY = (bottom + height) / 2;
    const previousBand = bands[index - 1];
    const nextBand = bands[index + 1];
    const left = previousBand ? (previousBand.centerX + centerX) / 2 : 0;
    const right = nextBand ? (centerX + nextBand.centerX) / 2 : boardWidth;
    return {
      outline: { x: centerX - size.width / 2, y: top, ...size },
      leaderPath: `M${centerX} ${bottom}C${centerX} ${controlY} ${labelX} ${controlY} ${labelX} ${height}`,
      touchArea: { left, width: right - left },
    };
  });
  return { height, targets };
}
