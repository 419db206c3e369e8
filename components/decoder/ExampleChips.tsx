import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';

interface ExampleChipsProps {
  examples: readonly string[];
  currentText: string;
  onSelect: (example: string) => void;
}

export function ExampleChips({ examples, currentText, onSelect }: ExampleChipsProps): ReactNode {
  return (
    <View>
      <Text variant="caption" color="textSecondary">
        Try an example
      </Text>
      <View style={styles.row}>
        {examples.map((example) => (
          <Chip
            key={example}
            title={example}
            isSelected={example === currentText}
            onPress={() => onSelect(example)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
