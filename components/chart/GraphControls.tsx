import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { PickedLedRow } from '@/components/library/PickedLedRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { listGraphFields } from '@/models/chart/graphForm';
import { selectGraph, selectGraphInputs } from '@/models/store/graphSelectors';

import { GraphFields } from './GraphFields';

// The height of the keyboard toolbar and a gap.
const KEYBOARD_CLEARANCE = 56;

/** The LED and the parameters, below `children`. They scroll only when large text leaves them too little height. */
export function GraphControls({ children }: { children: ReactNode }): ReactNode {
  const { type, led, texts } = useAppSelector(selectGraphInputs);
  const graph = useAppSelector(selectGraph);
  const fields = listGraphFields(type, led);
  return (
    <View style={styles.container}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <Card style={styles.card}>
          {children}
          <PickedLedRow led={led} target="graph" />
          {fields.length > 0 && (
            <GraphFields
              fields={fields}
              texts={texts}
              errors={graph.status === 'empty' ? graph.errors : []}
            />
          )}
          {graph.status === 'plotted' && graph.warning !== undefined && (
            <Notice tone="warning" isInline message={graph.warning} />
          )}
        </Card>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  card: { padding: SPACING.gap, gap: SPACING.small },
});
