import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  testID?: string;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const colors = useTheme();
  return (
    <Input
      {...props}
      label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.icon}>
          <Search size={19} color={colors.textSecondary} />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            label="Clear search"
            icon={X}
            iconSize={18}
            color="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: 10 },
});
