import type { DiagramLayout, DiagramSpec } from './diagramTypes';
import { layOutLadder } from './layOutLadder';
import { layOutLoop } from './layOutLoop';
import { createLabel } from './layoutParts';

const CAPTION_HEIGHT = 18;
const INVISIBLE_LIGHT_CAPTIONS = {
  infrared: 'Infrared: invisible light',
  ultraviolet: 'Ultraviolet: invisible light',
};

/** Turns string groups into wires, symbols and labels. The height depends on the counts, never on the result. */
export function buildDiagramLayout(spec: DiagramSpec, width: number): DiagramLayout {
  const { topology, supplyVolts } = spec;
  const [firstGroup] = spec.groups;
  if (firstGroup === undefined)
    throw new RangeError('spec.groups must contain at least one group; received 0');

  const layout =
    topology === 'single' || topology === 'series'
      ? layOutLoop(topology, firstGroup, supplyVolts, width)
      : layOutLadder(spec, width);

  const { invisibleBand } = firstGroup.light;
  if (invisibleBand === undefined) return layout;
  const caption = createLabel(
    INVISIBLE_LIGHT_CAPTIONS[invisibleBand],
    { x: width / 2, y: layout.height + 4 },
    'secondary',
  );
  return { ...layout, height: layout.height + CAPTION_HEIGHT, labels: [...layout.labels, caption] };
}
