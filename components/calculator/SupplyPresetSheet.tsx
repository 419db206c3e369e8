import type { LucideIcon } from 'lucide-react-native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import Cpu from 'lucide-react-native/icons/cpu';
import Plug from 'lucide-react-native/icons/plug';
import { Fragment, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CircuitType } from '@/constants/circuitTypes';
import {
  SUPPLY_GROUPS,
  SUPPLY_PRESETS,
  type SupplyGroup,
  type SupplyPreset,
} from '@/constants/supplyPresets';
import { useFormActions } from '@/hooks/useFormActions';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { formatQuantity, formatRange } from '@/utils/formatQuantity';

const GROUP_HEADINGS: Record<SupplyGroup, { title: string; icon: LucideIcon }> = {
  pin: { title: 'Microcontroller pins', icon: Cpu },
  adapter: { title: 'Adapters', icon: Plug },
  battery: { title: 'Batteries', icon: BatteryFull },
  car: { title: 'Car', icon: Car },
};

function describeRange({ minVolts, maxVolts, limitMa }: SupplyPreset): string {
  const range = formatRange(minVolts, maxVolts, 'V');
  return limitMa === undefined ? range : `${range} · up to ${formatQuantity(limitMa / 1000, 'A')}`;
}

export function SupplyPresetSheet({ type, onClose }: { type: CircuitType; onClose: () => void }): ReactNode {
  const colors = useTheme();
  const { setPreset } = useFormActions(type);
  const selectedId = useAppSelector((state) => state.calculators[type].supplyPresetId);

  function selectPreset(preset: SupplyPreset | null): void {
    setPreset(preset);
    onClose();
  }

  return (
    <Sheet title="What powers it?" onClose={onClose}>
      {selectedId !== null && (
        <Button title="No preset, keep the voltage" variant="secondary" onPress={() => selectPreset(null)} />
      )}
      {SUPPLY_GROUPS.map((group) => (
        <Fragment key={group}>
          <SectionHeader title={GROUP_HEADINGS[group].title} />
          <Card isFlush>
            {SUPPLY_PRESETS.filter((preset) => preset.group === group).map((preset, index) => {
              const isSelected = preset.id === selectedId;
              const voltage = formatQuantity(preset.volts, 'V');
              return (
                <Fragment key={preset.id}>
                  {index > 0 && <Divider />}
                  <ListRow
                    title={preset.name}
                    subtitle={describeRange(preset)}
                    label={`${preset.name}, ${voltage}`}
                    aria-selected={isSelected}
                    leading={<IconTile icon={isSelected ? Check : GROUP_HEADINGS[group].icon} />}
                    trailing={<Text variant="rowTitle">{voltage}</Text>}
                    style={isSelected && { backgroundColor: colors.accentSurface }}
                    onPress={() => selectPreset(preset)}
                  />
                </Fragment>
              );
            })}
          </Card>
        </Fragment>
      ))}
    </Sheet>
  );
}
