import type { StringGroup } from './diagramTypes';

const MAX_ROW_COUNT = 4;
const FIRST_ROW_Y = 60;
const ROW_PITCH = 38;
const BREAK_PITCH = 30;
/** Leaves room for one group's current label and the next group's resistor label. */
const GROUP_PITCH = 60;

/** The strings of one group that are drawn. */
export interface GroupRows {
  group: StringGroup;
  groupIndex: number;
  rowYs: number[];
  firstY: number;
  lastY: number;
  /** Where strings are omitted, or null when all are drawn. */
  breakY: number | null;
}

export function planLadderRows(groups: StringGroup[]): GroupRows[] {
  const maxRowsPerGroup = Math.max(3, MAX_ROW_COUNT - (groups.length - 1));
  let nextY = FIRST_ROW_Y;

  return groups.map((group, groupIndex) => {
    const firstY = nextY;
    const hasBreak = group.stringCount > maxRowsPerGroup;
    // With a break, the mark and the last string take two of the rows.
    const leadingRowCount = hasBreak ? maxRowsPerGroup - 2 : group.stringCount;
    const rowYs = Array.from({ length: leadingRowCount }, (_, index) => firstY + index * ROW_PITCH);
    const breakY = hasBreak ? Math.max(...rowYs) + BREAK_PITCH : null;
    if (breakY !== null) rowYs.push(breakY + BREAK_PITCH);

    const lastY = Math.max(...rowYs);
    nextY = lastY + GROUP_PITCH;
    return { group, groupIndex, rowYs, firstY, lastY, breakY };
  });
}
