import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnRow } from '@/components/ui/Row';
import { SPACING } from '@/constants/theme';

import { BoardText, FigureBoard } from './FigureBoard';

interface GalleryFigureProps {
  /** The start of the accessibility label. */
  subject: string;
  items: readonly { title: string; detail: string; drawing: ReactNode }[];
  minItemWidth: number;
}

/** Labelled drawings side by side. */
export function GalleryFigure({ subject, items, minItemWidth }: GalleryFigureProps): ReactNode {
  const descriptions = items.map(({ title, detail }) => `${title}, ${detail}`);
  return (
    <FigureBoard label={`${subject}: ${descriptions.join('; ')}.`}>
      <ColumnRow minColumnWidth={minItemWidth}>
        {items.map(({ title, detail, drawing }) => (
          <View key={title}>
            <View style={styles.drawing}>{drawing}</View>
            <BoardText style={styles.text}>{title}</BoardText>
            <BoardText isSecondary style={styles.text}>
              {detail}
            </BoardText>
          </View>
        ))}
      </ColumnRow>
    </FigureBoard>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', marginBottom: SPACING.tiny },
  text: { textAlign: 'center' },
});
