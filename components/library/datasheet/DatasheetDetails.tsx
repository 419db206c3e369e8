import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { listDetailFigures } from '@/models/led/datasheetFigures';
import { listDatasheetNotes } from '@/models/led/datasheetNotes';
import type { Led } from '@/models/led/ledSchema';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

/** The table of optical and package figures, and the notes. A card with no content is omitted. */
export const DatasheetDetails = memo(function DatasheetDetails({ led }: { led: Led }): ReactNode {
  const figures = listDetailFigures(led);
  const notes = listDatasheetNotes(led);
  return (
    <>
      {figures.length > 0 && (
        <Card isFlush testID="detail-figures">
          {figures.map(({ label, value }, index) => (
            <Fragment key={label}>
              {index > 0 && <Divider />}
              <SplitRow accessible style={styles.figure}>
                <Text color="textSecondary">{label}</Text>
                <Text variant="bodyStrong">{value}</Text>
              </SplitRow>
            </Fragment>
          ))}
        </Card>
      )}
      {notes.length > 0 && (
        <Card style={styles.notes}>
          {notes.map(({ title, text, footnote }) => (
            <View key={title} style={styles.note}>
              <Text role="heading" variant="rowTitle">
                {title}
              </Text>
              <Text selectable color="textSecondary">
                {protectUnitSpaces(text)}
              </Text>
              {footnote !== undefined && (
                <Text variant="caption" color="textSecondary" style={styles.footnote}>
                  {footnote}
                </Text>
              )}
            </View>
          ))}
        </Card>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  figure: { paddingHorizontal: SPACING.card, paddingVertical: 9 },
  notes: { gap: SPACING.card },
  note: { gap: 2 },
  footnote: { marginTop: SPACING.tiny },
});
