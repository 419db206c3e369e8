import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResistorDrawing } from '@/components/resistor/ResistorDrawing';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import type { SolvedBranch } from '@/models/circuit/calculateBranch';
import {
  describeStockOption,
  type PartDescription,
  type StockDescription,
} from '@/models/inventory/describeStockOption';
import { getBandColors } from '@/models/resistor/colorCode';
import { formatResistance } from '@/models/resistor/formatResistance';
import { selectReadStatus } from '@/models/store/selectors';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

const LOADING_DESCRIPTION: StockDescription = { title: 'My resistors', subtitle: 'Loading…' };

// The width of IconTile, which aligns the text of each part with the row's title.
const DRAWING_WIDTH = 40;

function PartRow({ ohms, powerText, ratingText }: PartDescription): ReactNode {
  return (
    <View testID="stock-part" style={styles.part}>
      <ResistorDrawing bandColors={getBandColors(ohms)} width={DRAWING_WIDTH} />
      <SplitRow accessible style={styles.partText}>
        <Text variant="captionStrong">{protectUnitSpaces(`${formatResistance(ohms)} · ${powerText}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {ratingText}
        </Text>
      </SplitRow>
    </View>
  );
}

/** The best option from the user's inventory for `branch`. It opens the inventory. */
export function StockRow({ branch }: { branch: SolvedBranch }): ReactNode {
  const router = useRouter();
  const isLoading = useAppSelector((state) => selectReadStatus(state, 'settings') === 'loading');
  const inventoryOhms = useAppSelector((state) => state.settings.inventoryOhms);
  const { title, subtitle, parts, quantityText } = isLoading
    ? LOADING_DESCRIPTION
    : describeStockOption(branch, inventoryOhms);
  return (
    <>
      <ListRow
        testID="stock-row"
        title={protectUnitSpaces(title)}
        subtitle={subtitle}
        accessibilityHint="Opens My resistors"
        leading={<IconTile icon={Archive} />}
        onPress={() => router.navigate('/inventory')}
      />
      {parts && (
        <View style={styles.parts}>
          {parts.map((part, index) => (
            <PartRow key={index} {...part} />
          ))}
          {quantityText !== undefined && (
            <Text variant="caption" color="textSecondary" style={styles.quantity}>
              {quantityText}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  parts: { gap: 6, paddingHorizontal: SPACING.card, paddingBottom: SPACING.gap },
  part: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  partText: { flex: 1 },
  quantity: { marginLeft: DRAWING_WIDTH + SPACING.gap },
});
