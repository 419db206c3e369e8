import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardSection, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { decodeSmdCode, type SmdReading } from '@/models/resistor/decodeSmdCode';
import { formatResistance } from '@/models/resistor/formatResistance';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

import { ExampleChips } from './ExampleChips';
import { ReadingBoard } from './ReadingBoard';
import { SmdChipDrawing } from './SmdChipDrawing';

const EXAMPLE_CODES = ['472', '1002', '4R7', '66B', '000'];

function ExplanationCard({ readings }: { readings: readonly SmdReading[] }): ReactNode {
  return (
    <Card isFlush>
      {readings.map(({ ohms, formatName, explanation }, index) => (
        <Fragment key={formatName}>
          {index > 0 && <Divider />}
          <CardSection accessible style={styles.explanation}>
            <Text variant="rowTitle">
              {formatResistance(ohms)} · {formatName}
            </Text>
            <Text variant="detail" color="textSecondary">
              {protectUnitSpaces(explanation)}
            </Text>
          </CardSection>
        </Fragment>
      ))}
    </Card>
  );
}

interface SmdDecoderProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SmdDecoder({ text, onChangeText }: SmdDecoderProps): ReactNode {
  const result = decodeSmdCode(text);
  const readings = result.status === 'decoded' ? result.readings : [];
  const value = readings.map(({ ohms }) => formatResistance(ohms)).join(' or ') || null;
  const fallbackCaption = result.status === 'invalid' ? 'Code not recognised' : 'Type its 3 or 4 characters';
  const caption = readings.map(({ formatName }) => formatName).join(' or ') || fallbackCaption;
  useAnnouncement(value);

  return (
    <>
      <Card>
        <TextField
          testID="smd-code-input"
          label="Code on the chip"
          placeholder="472, 4R7 or 66B"
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          selectTextOnFocus
          value={text}
          onChangeText={onChangeText}
          error={result.status === 'invalid' ? result.message : null}
        />
      </Card>
      <ReadingBoard value={value} caption={caption}>
        <SmdChipDrawing code={result.status === 'invalid' ? '' : result.code} />
      </ReadingBoard>
      {readings.length > 0 && <ExplanationCard readings={readings} />}
      {readings.length > 1 && (
        <Notice
          isInline
          tone="info"
          message="This code has two readings. Measure the chip with a multimeter to be sure."
        />
      )}
      <ExampleChips examples={EXAMPLE_CODES} currentText={result.code} onSelect={onChangeText} />
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: 2 },
});
