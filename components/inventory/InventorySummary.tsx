import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { formatResistance } from '@/models/resistor/formatResistance';
import { formatCount } from '@/utils/formatQuantity';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

interface InventorySummaryProps {
  inventoryOhms: readonly number[];
  onClear: () => void;
}

/** Lists the values of all decades. Clearing them asks for confirmation. */
export function InventorySummary({ inventoryOhms, onClear }: InventorySummaryProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const countText = formatCount(inventoryOhms.length, 'value');

  function confirmClear(): void {
    setIsDialogOpen(false);
    onClear();
  }

  if (inventoryOhms.length === 0) {
    return (
      <Notice
        tone="info"
        title="Nothing in stock yet"
        message="Mark what you have, and every calculator will suggest the best resistor or pair from it."
      />
    );
  }

  return (
    <Card style={styles.card}>
      <SplitRow>
        <Text role="heading" variant="rowTitle">
          {countText} in stock
        </Text>
        <Button title="Clear all" variant="link" size="pill" onPress={() => setIsDialogOpen(true)} />
      </SplitRow>
      <Text testID="inventory-values" variant="detail" color="textSecondary">
        {protectUnitSpaces(inventoryOhms.map(formatResistance).join(', '))}
      </Text>
      {isDialogOpen && (
        <Dialog
          title="Clear my resistors?"
          message={`This removes ${countText} from your stock.`}
          confirmTitle="Clear"
          isDestructive
          onConfirm={confirmClear}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.tiny, gap: 0 },
});
