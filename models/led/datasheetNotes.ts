import { explainMissingCurve } from '@/models/chart/explainMissingCurve';

import { isCustomLed } from './customLed';
import type { Led, LedPart } from './ledSchema';

interface DatasheetNote {
  title: string;
  text: string;
  footnote?: string;
}

function describeReferenceParts({ referenceParts }: LedPart): DatasheetNote {
  const title = 'Reference parts';
  if (referenceParts.length === 0) {
    return {
      title,
      text: 'None. These figures are typical of unbranded parts, and some or all are estimates.',
    };
  }
  return {
    title,
    text: referenceParts.join('\n'),
    footnote:
      'The figures here are typical of this type and may include estimates. Your part’s own datasheet comes first.',
  };
}

/** Lists the text sections that `led` has. */
export function listDatasheetNotes(led: Led): DatasheetNote[] {
  const notes = [
    { title: 'Notes', text: led.notes },
    { title: 'Polarity', text: led.polarity },
    { title: 'No I–V graph', text: explainMissingCurve(led) },
  ].filter((note): note is DatasheetNote => note.text !== null);
  return isCustomLed(led) ? notes : [...notes, describeReferenceParts(led)];
}
