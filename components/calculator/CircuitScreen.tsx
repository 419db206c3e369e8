import { useIsFocused } from 'expo-router';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard, Share, StyleSheet } from 'react-native';

import { OpenDesignBanner } from '@/components/designs/OpenDesignBanner';
import { SaveDesignDialog } from '@/components/designs/SaveDesignDialog';
import { SaveStatusNotice } from '@/components/designs/SaveStatusNotice';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { CIRCUIT_LABELS, type CircuitType } from '@/constants/circuitTypes';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCalculation } from '@/hooks/useCalculation';
import { useCalculatorLink } from '@/hooks/useCalculatorLink';
import { useFormActions } from '@/hooks/useFormActions';
import { useRecordLastCalculator } from '@/hooks/useRecordLastCalculator';
import { useSaveDesign } from '@/hooks/useSaveDesign';
import { useAppSelector } from '@/hooks/useStore';
import { summarizeResult } from '@/models/calculator/describeResult';
import type { Calculation } from '@/models/calculator/evaluateForm';
import { listFieldErrors } from '@/models/calculator/listFieldErrors';
import { listWarnings } from '@/models/calculator/listWarnings';
import type { Design } from '@/models/design/designSchema';
import { formatBuildNote } from '@/models/design/formatBuildNote';
import { selectDesign } from '@/models/store/selectors';

import { InputCard } from './InputCard';

interface CircuitScreenProps {
  type: CircuitType;
  /** Memoise it: during a burst of keystrokes the fields change more often than the calculation. */
  results: ComponentType<{ calculation: Calculation }>;
}

/** The screen of the five calculators and the planner: inputs, results, Save and Share. */
export function CircuitScreen({ type, results: Results }: CircuitScreenProps): ReactNode {
  useCalculatorLink(type);
  useRecordLastCalculator(type);
  const { resolvedForm, calculation } = useCalculation(type);
  const { setOptions, calculateCurrentForm } = useFormActions(type);
  const { saveStatus, submitDesign } = useSaveDesign();
  const { designId, linkErrors } = resolvedForm.form;
  const openDesign = useAppSelector((state) => selectDesign(state, designId));
  const [calculationToSave, setCalculationToSave] = useState<Calculation | null>(null);
  const [hasShareFailed, setHasShareFailed] = useState(false);

  const isBuildable = calculation.circuit?.isBuildable ?? false;
  const warnings = listWarnings(calculation);
  const summary = summarizeResult(calculation);
  // Errors announce themselves. This announcement can interrupt that of a warning, so it repeats the titles.
  useAnnouncement(
    useIsFocused() && !summary.isError
      ? [`Result: ${summary.text}`, ...warnings.map(({ title }) => title)].join('. ')
      : null,
  );

  function openSaveDialog(): void {
    Keyboard.dismiss();
    const currentCalculation = calculateCurrentForm();
    if (currentCalculation.circuit?.isBuildable) setCalculationToSave(currentCalculation);
  }

  function saveAndCloseDialog(design: Design): void {
    setCalculationToSave(null);
    submitDesign(design);
    if (openDesign) setOptions({ designId: design.id });
  }

  function shareBuildNote(): void {
    const message = formatBuildNote(calculateCurrentForm(), openDesign?.name);
    setHasShareFailed(false);
    if (message !== null) Share.share({ message }).catch(() => setHasShareFailed(true));
  }

  return (
    <Screen
      hasKeyboardToolbar={calculationToSave === null}
      toolbarSummary={{ ...summary, hasWarning: warnings.length > 0 }}
      header={
        <StackHeader title={CIRCUIT_LABELS[type].title}>
          <IconButton label="Share" icon={ShareIcon} disabled={!isBuildable} onPress={shareBuildNote} />
          <Button
            testID="save-button"
            title="Save"
            size="pill"
            disabled={!isBuildable}
            onPress={openSaveDialog}
            style={styles.saveButton}
          />
        </StackHeader>
      }
      footer={saveStatus !== 'idle' && <SaveStatusNotice status={saveStatus} />}
    >
      {hasShareFailed && (
        <Notice tone="danger" title="Could not share" message="The share sheet did not open. Try again." />
      )}
      {linkErrors.length > 0 && (
        <Notice tone="danger" title="Part of this link was not used" message={linkErrors.join(' ')} />
      )}
      {openDesign && (
        <OpenDesignBanner name={openDesign.name} onClose={() => setOptions({ designId: null })} />
      )}
      <InputCard resolvedForm={resolvedForm} errors={listFieldErrors(calculation)} />
      {warnings.map((warning) => (
        <Notice key={warning.title} testID="warning-notice" tone="warning" {...warning} />
      ))}
      <Results calculation={calculation} />
      {calculationToSave && (
        <SaveDesignDialog
          calculation={calculationToSave}
          openDesign={openDesign}
          onSave={saveAndCloseDialog}
          onCancel={() => setCalculationToSave(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginLeft: 6 },
});
