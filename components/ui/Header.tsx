import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The header of a tab's root screen. */
export function TabHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The header of a pushed screen, with Back, or of a modal screen, with Close. */
export function StackHeader({
  title,
  isModal = false,
  children,
}: HeaderProps & { isModal?: boolean }): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={[styles.header, styles.stackHeader]}>
      <IconButton
        label={isModal ? 'Close' : 'Back'}
        icon={isModal ? X : ChevronLeft}
        iconSize={26}
        onPress={goBack}
      />
      <Text
        role="heading"
        variant="section"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

export function SectionHeader({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="section" style={styles.sectionHeader}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.screen },
  tabHeader: { minHeight: 62, paddingLeft: SPACING.screen },
  stackHeader: { minHeight: 52, paddingLeft: 2 },
  title: { flex: 1 },
  sectionHeader: { marginTop: SPACING.tiny, paddingHorizontal: 2 },
});
