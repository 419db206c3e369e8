import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CHART_MAX_FONT_SCALE } from '@/constants/chart';
import { SPACING } from '@/constants/theme';
import { useGraphLink } from '@/hooks/useGraphLink';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectGraph, selectGraphViewKey } from '@/models/store/graphSelectors';
import { resetGraphView } from '@/models/store/graphSlice';

import { EmptyChart } from './EmptyChart';
import { GraphControls } from './GraphControls';
import { GraphTypeSelect } from './GraphTypeSelect';
import { InteractiveChart } from './InteractiveChart';

const MAX_COMPACT_WINDOW_HEIGHT = 700;
// With larger text the title, the type and the reset button do not fit on one line.
const MAX_COMPACT_FONT_SCALE = 1.05;
const MIN_CHART_HEIGHT = 180;

/** In a short window the type and the reset button move to the header, and the chart takes their height. */
export function GraphsScreen(): ReactNode {
  useGraphLink();
  const dispatch = useAppDispatch();
  const graph = useAppSelector(selectGraph);
  const viewKey = useAppSelector(selectGraphViewKey);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height <= MAX_COMPACT_WINDOW_HEIGHT && fontScale <= MAX_COMPACT_FONT_SCALE;
  const isPlotted = graph.status === 'plotted';
  const resetProps = { icon: RotateCcw, disabled: !isPlotted, onPress: () => dispatch(resetGraphView()) };

  const header = (
    <TabHeader title="Graphs">
      {isCompact && (
        <>
          <View style={styles.headerSelect}>
            <GraphTypeSelect />
          </View>
          <IconButton label="Reset view" iconSize={18} background="accentSurface" {...resetProps} />
        </>
      )}
    </TabHeader>
  );

  return (
    <Screen header={header} isScrollable={false} hasKeyboardToolbar>
      <View style={styles.content}>
        <GraphControls>{!isCompact && <GraphTypeSelect />}</GraphControls>
        <View style={styles.chart}>
          {isPlotted ? (
            <InteractiveChart spec={graph.spec} viewKey={viewKey} />
          ) : (
            <EmptyChart title={graph.title} message={graph.message} />
          )}
        </View>
        {!isCompact && (
          <View style={styles.footer}>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={CHART_MAX_FONT_SCALE}
              style={styles.hint}
            >
              {isPlotted && 'Pinch to zoom, drag to pan, tap to read'}
            </Text>
            <Button title="Reset view" variant="secondary" size="pill" {...resetProps} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerSelect: { width: 130, marginRight: 2 },
  content: { flex: 1, paddingHorizontal: SPACING.screen },
  chart: { flexBasis: MIN_CHART_HEIGHT, flexGrow: 1, marginTop: SPACING.gap, marginBottom: SPACING.small },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny, marginBottom: SPACING.small },
  hint: { flex: 1 },
});
