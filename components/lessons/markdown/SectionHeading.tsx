import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

/** In `Worked example: A red LED`, the part before the colon becomes an overline. */
export function SectionHeading({ text }: { text: string }): ReactNode {
  const [title, overline] = text.split(': ').reverse();
  return (
    <View accessible role="heading" style={styles.heading}>
      {overline !== undefined && (
        <Text variant="label" color="accent">
          {overline}
        </Text>
      )}
      <Text variant="input">{title}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.card, marginBottom: -SPACING.tiny },
});
