import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useAdCreative } from '@/hooks/useAdCreative';
import { useTheme } from '@/hooks/useTheme';

/** The ad slot. It has no height unless a creative has loaded. */
export function AdBanner(): ReactNode {
  const colors = useTheme();
  const router = useRouter();
  const creative = useAdCreative();
  if (creative === null) return null;

  return (
    <View
      testID="ad-banner"
      style={[styles.slot, { backgroundColor: colors.accentSurface, borderColor: colors.border }]}
    >
      <Touchable
        role="link"
        label={`Advertisement: ${creative.headline}. ${creative.body}`}
        onPress={() => router.navigate(creative.url)}
        style={styles.banner}
      >
        <Text
          variant="tab"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.badge, { borderColor: colors.textSecondary }]}
        >
          Ad
        </Text>
        <View style={styles.text}>
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {creative.headline}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {creative.body}
          </Text>
        </View>
        <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {creative.actionLabel}
        </Text>
      </Touchable>
    </View>
  );
}

// The banner is always on screen, so its height is limited at large text sizes.
const MAX_FONT_SCALE = 1.2;

const styles = StyleSheet.create({
  slot: { borderTopWidth: 1, alignItems: 'center' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 6,
  },
  badge: { borderWidth: 1, borderRadius: 5, paddingHorizontal: 5 },
  text: { flex: 1 },
});
