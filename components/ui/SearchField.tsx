import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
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
  return (
    <Input
      {...props}
      label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.icon}>
          <Icon icon={Search} size={19} color="textSecondary" />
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
