import { Fragment, type ReactNode } from 'react';

import { Card, Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { RESISTOR_KITS } from '@/models/inventory/resistorKits';

interface KitSheetProps {
  onAdd: (valuesOhms: readonly number[]) => void;
  onClose: () => void;
}

export function KitSheet({ onAdd, onClose }: KitSheetProps): ReactNode {
  return (
    <Sheet title="Add a kit" onClose={onClose}>
      <Text color="textSecondary">
        The values you have marked stay. Kits vary, so check the result against yours.
      </Text>
      <Card isFlush>
        {RESISTOR_KITS.map(({ name, description, valuesOhms }, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <ListRow
              title={name}
              subtitle={description}
              label={`${name}, ${valuesOhms.length} values, ${description}`}
              trailing={
                <Text variant="label" color="accent">
                  {valuesOhms.length} values
                </Text>
              }
              onPress={() => onAdd(valuesOhms)}
            />
          </Fragment>
        ))}
      </Card>
    </Sheet>
  );
}
