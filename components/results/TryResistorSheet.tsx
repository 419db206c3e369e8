import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { BranchCheck } from '@/components/realWorld/BranchCheck';
import { ColorBandCard } from '@/components/resistor/ColorBandCard';
import { ResistanceField } from '@/components/resistor/ResistanceField';
import { Card, CardSection, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { StatGrid } from '@/components/ui/StatGrid';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { listTrialWarnings } from '@/models/calculator/listWarnings';
import { calculateBranchLoad } from '@/models/circuit/calculateBranch';
import { getBranchName } from '@/models/circuit/getBranchName';
import { checkRealWorld, type ResistorChoice } from '@/models/realWorld/checkRealWorld';
import type { BranchContext } from '@/models/realWorld/solveCorner';
import { parseResistance } from '@/models/resistor/parseResistance';
import { formatEnteredQuantity } from '@/utils/formatQuantity';

import { ResistorHeadline } from './ResistorHeadline';
import { createLoadStats } from './resultStats';

const TEST_ID_PREFIX = 'tried-';

interface TrialResultProps {
  context: BranchContext;
  ohms: number;
  ratingWatts?: number;
  onTryResistor: (resistor: ResistorChoice) => void;
}

function TrialResult({ context, ohms, ratingWatts, onTryResistor }: TrialResultProps): ReactNode {
  const { inputs } = context.branch;
  const check = checkRealWorld(context, ohms, ratingWatts);
  const stats = createLoadStats(inputs, calculateBranchLoad(inputs, ohms));
  useAnnouncement(`${stats.current.label}: ${stats.current.value}`);

  return (
    <>
      <Card isFlush>
        <CardSection>
          <ResistorHeadline {...check.resistor} testIdPrefix={TEST_ID_PREFIX} />
          {listTrialWarnings(context, check).map((warning) => (
            <Notice key={warning.title} tone="warning" {...warning} />
          ))}
        </CardSection>
        <Divider />
        <CardSection>
          <StatGrid
            stats={Object.values(stats).map((stat) => ({ ...stat, testID: TEST_ID_PREFIX + stat.testID }))}
          />
        </CardSection>
      </Card>
      <Card isFlush>
        <BranchCheck
          title="Real-world check"
          context={context}
          check={check}
          onTryResistor={onTryResistor}
          testIdPrefix={TEST_ID_PREFIX}
        />
      </Card>
      <ColorBandCard ohms={ohms} testIdPrefix={TEST_ID_PREFIX} />
    </>
  );
}

interface TrialInput {
  text: string;
  /** Set by a remedy. Typing returns to the suggested rating. */
  ratingWatts?: number;
}

function createTrialInput({ ohms, ratingWatts }: Partial<ResistorChoice>): TrialInput {
  return { text: ohms === undefined ? '' : formatEnteredQuantity(ohms, 'Ω'), ratingWatts };
}

interface TryResistorSheetProps {
  context: BranchContext;
  initialResistor: Partial<ResistorChoice>;
  onClose: () => void;
}

/** Shows what any resistor would do in one branch. It never changes the calculator's result. */
export function TryResistorSheet({ context, initialResistor, onClose }: TryResistorSheetProps): ReactNode {
  const inputRef = useRef<Pick<TextInput, 'focus'>>(null);
  const [{ text, ratingWatts }, setInput] = useState(() => createTrialInput(initialResistor));
  const parsed = parseResistance(text);
  const isEmpty = text.trim() === '';
  const branchSuffix =
    context.circuit.branches.length > 1 ? `: ${getBranchName(context.branch.inputs).toLowerCase()}` : '';

  return (
    <Sheet
      title={`Try a resistor${branchSuffix}`}
      isFullHeight
      onClose={onClose}
      onShow={() => isEmpty && inputRef.current?.focus()}
    >
      <ResistanceField
        ref={inputRef}
        testID="tried-resistance-input"
        label="Resistance"
        value={text}
        onChangeText={(nextText) => setInput({ text: nextText })}
        error={parsed.isValid || isEmpty ? null : parsed.message}
      />
      {isEmpty && (
        <Notice
          isInline
          tone="info"
          message="Type a resistor that you have, to see its current, heat and colour bands in this circuit."
        />
      )}
      {parsed.isValid && (
        <TrialResult
          context={context}
          ohms={parsed.value}
          ratingWatts={ratingWatts}
          onTryResistor={(resistor) => setInput(createTrialInput(resistor))}
        />
      )}
    </Sheet>
  );
}
