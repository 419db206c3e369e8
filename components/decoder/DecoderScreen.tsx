import { useState, type ReactNode } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useBandEditor } from '@/hooks/useBandEditor';

import { BandDecoder } from './BandDecoder';
import { SmdDecoder } from './SmdDecoder';
import { ValueEncoder } from './ValueEncoder';

const MODE_OPTIONS = [
  { value: 'bands', title: 'Colour bands' },
  { value: 'value', title: 'Value' },
  { value: 'smd', title: 'SMD code' },
] as const;

type DecoderMode = (typeof MODE_OPTIONS)[number]['value'];

/** Holds the input of all three modes, so that switching between them loses none. */
export function DecoderScreen(): ReactNode {
  const [mode, setMode] = useState<DecoderMode>('bands');
  const bandEditor = useBandEditor();
  const [valueText, setValueText] = useState('');
  const [smdText, setSmdText] = useState('');

  return (
    <Screen header={<StackHeader title="Read a resistor" />}>
      <SegmentedControl label="Start from" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {mode === 'bands' && <BandDecoder editor={bandEditor} />}
      {mode === 'value' && <ValueEncoder text={valueText} onChangeText={setValueText} />}
      {mode === 'smd' && <SmdDecoder text={smdText} onChangeText={setSmdText} />}
    </Screen>
  );
}
