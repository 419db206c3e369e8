import type { ReactNode } from 'react';

import { useRouteLed } from '@/hooks/useRouteLed';
import { useAppSelector } from '@/hooks/useStore';
import { isLedStrip } from '@/models/led/ledCompatibility';
import { selectReadStatus } from '@/models/store/selectors';

import { LedUnavailableScreen } from '../LedUnavailableScreen';
import { EditorRefusal } from './EditorRefusal';
import { LedEditor } from './LedEditor';

/** Edits the custom LED `ledId`, copies the catalog part `ledId`, or starts a new LED when it is null. */
export function LedEditorScreen({ ledId }: { ledId: string | null }): ReactNode {
  const { led, isDeleted } = useRouteLed(ledId);
  const isLoading = useAppSelector((state) => selectReadStatus(state, 'customLeds') === 'loading');

  if (isLoading || (ledId !== null && led === null)) return <LedUnavailableScreen isModal />;
  if (led && isLedStrip(led)) {
    return (
      <EditorRefusal
        title="Strips cannot be copied"
        message="My LEDs holds parts for the calculators, and a strip needs no resistor."
      />
    );
  }
  return <LedEditor sourceLed={led} isDeleted={isDeleted} />;
}
