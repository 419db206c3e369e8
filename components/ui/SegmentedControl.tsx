import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { FieldLabel } from './FieldLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** As wide as its titles, with no visible label. By default it looks like a field. */
  isCompact?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useTheme();
  return (
    <View>
      {!isCompact && <FieldLabel>{label}</FieldLabel>}
      <View role="radiogroup" aria-label={label} style={styles.group}>
        <View
          style={[
            styles.track,
            isCompact && styles.compactTrack,
            { backgroundColor: colors.inputBackground },
          ]}
        />
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.title}
              role="radio"
              label={option.title}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={isCompact ? styles.compactOption : styles.option}
            >
              <View
                style={[
                  styles.segment,
                  isSelected && [styles.selectedSegment, { backgroundColor: colors.raisedSurface }],
                ]}
              >
                <Text
                  variant="label"
                  color={isSelected ? 'textPrimary' : 'textSecondary'}
                  style={styles.title}
                >
                  {option.title}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: TRACK_PADDING },
  track: { ...StyleSheet.absoluteFill, borderRadius: RADII.input },
  compactTrack: { top: TRACK_PADDING, bottom: TRACK_PADDING },
  option: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.input, paddingVertical: TRACK_PADDING },
  compactOption: { minWidth: 48, minHeight: SIZES.touchTarget, paddingVertical: 2 * TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.input - TRACK_PADDING,
  },
  selectedSegment: { boxShadow: '0 1px 2px #00000022' },
  title: { textAlign: 'center' },
});
