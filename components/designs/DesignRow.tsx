import noop from 'lodash/noop';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ChannelDot } from '@/components/calculator/ChannelDot';
import { LedThumbnail } from '@/components/library/LedThumbnail';
import { ResistorDrawing } from '@/components/resistor/ResistorDrawing';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CIRCUIT_LABELS } from '@/constants/circuitTypes';
import { LIGHT_EMISSION_COLORS, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { formatSnappedResistance } from '@/models/calculator/describeResult';
import { solveForm } from '@/models/calculator/solveForm';
import type { Branch } from '@/models/circuit/calculateBranch';
import { restoreForm } from '@/models/design/designConversion';
import type { Design } from '@/models/design/designSchema';
import { estimateLedLight } from '@/models/led/ledLight';
import { getBandColors } from '@/models/resistor/colorCode';
import { selectLed } from '@/models/store/selectors';
import { formatDate } from '@/utils/formatDate';
import { formatQuantity } from '@/utils/formatQuantity';

import { SwipeToDelete } from './SwipeToDelete';

// With less room for the name, the resistors wrap onto their own line.
const MIN_TEXT_WIDTH = 86;

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

function ChannelResistor({ branch }: { branch: Branch }): ReactNode {
  return (
    <View style={styles.channel}>
      <Text variant="label">{formatSnappedResistance(branch)}</Text>
      {branch.status === 'solved' && (
        <ResistorDrawing bandColors={getBandColors(branch.snappedOhms)} width={42} />
      )}
      {branch.inputs.channel && <ChannelDot channel={branch.inputs.channel} />}
    </View>
  );
}

interface DesignRowProps {
  design: Design;
  onOpen: (design: Design) => void;
  onRename: (design: Design) => void;
  onDelete: (design: Design) => void;
}

export const DesignRow = memo(function DesignRow({
  design,
  onOpen,
  onRename,
  onDelete,
}: DesignRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const led = useAppSelector((state) => selectLed(state, design.ledRef));
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId(`rename-${design.id}`)
        .runOnJS(true)
        .onStart(() => onRename(design)),
    [design, onRename],
  );

  const channelBranches =
    design.type === 'rgb'
      ? solveForm(restoreForm(design), design.inputs.eSeries).circuit?.branches
      : undefined;
  const resistance =
    channelBranches?.map(formatSnappedResistance).join(', ') ?? formatQuantity(design.resultSnappedOhm, 'Ω');
  const subtitle = `${CIRCUIT_LABELS[design.type].name} · ${formatDate(design.updatedAt)}`;
  const fallbackColor =
    design.type === 'rgb' ? LIGHT_EMISSION_COLORS.violet : estimateLedLight(design.inputs.vf).color;

  function performAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'rename') onRename(design);
    if (nativeEvent.actionName === 'delete') onDelete(design);
  }

  return (
    <SwipeToDelete itemId={design.id} onDelete={() => onDelete(design)}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <Touchable
          testID="design-row"
          label={`${design.name}, ${resistance}, ${subtitle}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={performAccessibilityAction}
          onPress={() => onOpen(design)}
          // Without this handler, Pressable can report the release of the long press as a press.
          onLongPress={noop}
          style={styles.row}
        >
          <LedThumbnail led={led} fallbackColor={fallbackColor} />
          <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <Text variant="rowTitle">{design.name}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          <View style={styles.resistors}>
            {channelBranches?.map((branch) => (
              <ChannelResistor key={branch.inputs.channel} branch={branch} />
            )) ?? (
              <>
                <Text variant="rowTitle">{resistance}</Text>
                <ResistorDrawing bandColors={getBandColors(design.resultSnappedOhm)} width={60} />
              </>
            )}
          </View>
        </Touchable>
      </GestureDetector>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 11,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  resistors: { alignItems: 'flex-end', gap: 1, marginLeft: 'auto' },
  channel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
