import { useRouter } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { LessonExample } from '@/models/lessons/lessonTypes';

/** Opens `example` in a calculator on the Learn tab's stack, so that Back returns to the same scroll position. */
export function TryItButton({ example, hint }: { example: LessonExample; hint: string }): ReactNode {
  const router = useRouter();
  const { type, params } = example;
  return (
    <View style={styles.container}>
      <Button
        title="Try it"
        icon={Calculator}
        accessibilityHint="Opens this example in a calculator"
        onPress={() => router.navigate({ pathname: '/calculator/[type]', params: { type, ...params } })}
      />
      <Text variant="detail" color="textSecondary" style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small },
  hint: { textAlign: 'center' },
});
