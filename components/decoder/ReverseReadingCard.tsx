import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import {
  formatBandReading,
  formatToleranceRange,
  type BandReading,
} from '@/models/resistor/decodeColorBands';

interface ReverseReadingCardProps {
  reading: BandReading;
  onReverse: () => void;
}

export function ReverseReadingCard({ reading, onReverse }: ReverseReadingCardProps): ReactNode {
  return (
    <Card>
      <SplitRow>
        <View accessible>
          <Text variant="caption" color="textSecondary">
            Or, from the other end
          </Text>
          <Text variant="input" testID="reverse-reading">
            {formatBandReading(reading)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatToleranceRange(reading)}
          </Text>
        </View>
        <Button
          title="Flip"
          label="Flip the resistor"
          icon={ArrowLeftRight}
          variant="secondary"
          size="pill"
          onPress={onReverse}
        />
      </SplitRow>
    </Card>
  );
}
