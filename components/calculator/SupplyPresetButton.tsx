import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CircuitType } from '@/constants/circuitTypes';
import { SIZES, SPACING, TEXT_STYLES } from '@/constants/theme';

import { SupplyPresetSheet } from './SupplyPresetSheet';

/** The supply field's label, which opens the presets. */
export function SupplyPresetButton({ type }: { type: CircuitType }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable label="Supply presets" onPress={openSheet} style={styles.button}>
        <Text variant="captionStrong" color="accent">
          Supply
        </Text>
        <Icon icon={ChevronDown} size={15} color="accent" />
      </Touchable>
      {isSheetOpen && <SupplyPresetSheet type={type} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

// The touch area extends upwards, while the text stays aligned with the labels beside it.
const TOUCH_EXTENSION = SIZES.touchTarget - TEXT_STYLES.captionStrong.lineHeight - SPACING.tiny;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginTop: -TOUCH_EXTENSION,
    paddingTop: TOUCH_EXTENSION,
    paddingBottom: SPACING.tiny,
  },
});
